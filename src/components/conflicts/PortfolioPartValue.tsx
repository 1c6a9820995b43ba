import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePortfolio } from '@/queries/portfolio/portfolio';
import { getWorkLabel } from '../projects/displayed-work';
import { Text } from '../ui/Text';

/** Names the portfolio's section or item whose id is `value`. */
export function PortfolioPartValue({ value }: { value: string }): ReactElement {
  const { t } = useTranslation();
  const { items = [], sections = [] } = usePortfolio().data ?? {};
  const parts = [
    ...sections,
    ...items.map((item, index) => ({ id: item.id, title: getWorkLabel(item, index) })),
  ];
  const part = parts.find(({ id }) => id === value);
  return <Text variant="label">{part?.title ?? t('conflicts.unknownRecord')}</Text>;
}
