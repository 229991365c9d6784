export const planScreens = [];
