import type { FakeDatabase, PortfolioRow } from '../database';

export function findSharedPortfolio(
  { portfolios }: FakeDatabase,
  ownerId: string,
): PortfolioRow | undefined {
  return portfolios.findRow({ ownerId, visibility: 'institute' });
}
