export const timelineScreens = {};
