export const scoreScreens = [];
