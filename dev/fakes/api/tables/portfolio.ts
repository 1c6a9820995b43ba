export type PortfolioTables = object;

export function createPortfolioTables(): PortfolioTables {
  return {};
}
