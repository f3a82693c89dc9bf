export const assistantScreens = {};
