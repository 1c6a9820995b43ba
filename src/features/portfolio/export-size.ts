import { t } from 'i18next';
import { estimateExportBytes } from '@server/features/portfolio/export/export-size.rules';
import type { PortfolioLayout } from '@server/features/portfolio/layout/layout.rules';
import type { ExportQuality } from '@server/features/portfolio/portfolio.rules';

export function describeExportSize(layout: PortfolioLayout, quality: ExportQuality): string {
  const megabytes = Math.ceil(estimateExportBytes(layout, quality) / 1_000_000);
  return t('portfolio.export.size', { megabytes });
}
