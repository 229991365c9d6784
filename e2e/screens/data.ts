export const dataScreens = [];
