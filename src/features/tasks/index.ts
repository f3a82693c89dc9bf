export const tasksScreens = {};
