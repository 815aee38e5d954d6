export const dictate = {};
