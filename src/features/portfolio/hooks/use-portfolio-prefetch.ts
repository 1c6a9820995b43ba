import { getPageReference } from '@/components/portfolio/PdfPageImage';
import type { FileReference } from '@/offline/files/saved-files';
import { useFilePrefetch } from '@/queries/files/files';
import { usePortfolio } from '@/queries/portfolio/portfolio';
import type { Portfolio } from '@/services/generated/api';
import { getItemSettings } from '@server/features/portfolio/portfolio.rules';

function listFileReferences(portfolio: Portfolio): FileReference[] {
  return portfolio.items.flatMap(({ id, fileKey, pageCount }): FileReference[] => {
    const pageNumbers = pageCount ? getItemSettings(portfolio, id).pageNumbers : [];
    const pageReferences = pageNumbers.map((pageNumber) => getPageReference(fileKey, pageNumber));
    return [...pageReferences, { fileKey, variant: 'original' }];
  });
}

/** Keeps the portfolio saved at full size, so that the student can show it without a connection. */
export function usePortfolioPrefetch(): void {
  const portfolio = usePortfolio().data;
  useFilePrefetch(portfolio ? listFileReferences(portfolio) : []);
}
