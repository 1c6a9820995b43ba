import { useFilePrefetch } from '@/queries/files/files';
import { usePortfolio } from '@/queries/portfolio/portfolio';

/** Keeps the portfolio saved at full size, so that the student can show it without a connection. */
export function usePortfolioPrefetch(): void {
  const items = usePortfolio().data?.items ?? [];
  useFilePrefetch(items.map(({ fileKey }) => ({ fileKey, variant: 'original' })));
}
