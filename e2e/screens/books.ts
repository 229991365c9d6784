export const bookScreens = [];
