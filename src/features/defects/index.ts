export const defectsScreens = {};
