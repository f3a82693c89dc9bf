export const projectsScreens = {};
