export const timerScreens = [];
