export const estimateScreens = {};
