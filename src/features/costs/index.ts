export const costsScreens = {};
