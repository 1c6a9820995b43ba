import type { Portfolio } from '@/services/generated/api';
import { createTable, type Table } from '../table';

/** `itemIds` may name items that have been deleted since. */
export type PortfolioRow = Omit<Portfolio, 'items'>;

export interface PortfolioTables {
  portfolios: Table<PortfolioRow>;
}

export function createPortfolioTables(): PortfolioTables {
  return { portfolios: createTable('portfolio') };
}

export function findSharedPortfolio(
  { portfolios }: PortfolioTables,
  ownerId: string,
): PortfolioRow | undefined {
  return portfolios.findRow({ ownerId, visibility: 'institute' });
}
