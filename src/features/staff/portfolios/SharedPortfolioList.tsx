export function SharedPortfolioList(): null {
  return null;
}
