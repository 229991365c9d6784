export const analysisScreens = [];
