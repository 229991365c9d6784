export const plus = {};
