export const portfolioScreens = {};
