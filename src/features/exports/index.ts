export const exportsScreens = {};
