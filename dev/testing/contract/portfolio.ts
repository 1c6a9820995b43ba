export function definePortfolioTests(_context) {}
