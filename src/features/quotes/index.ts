export const quotesScreens = {};
