import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WorkViewer } from '@/components/projects/WorkViewer';
import { sortItemsBySection } from '@/queries/portfolio/portfolio';
import { useSharedPortfolio } from './queries/shared-portfolios';

export function SharedItemScreen({
  route,
}: StaticScreenProps<{ ownerId: string; itemId: string }>): ReactElement {
  const portfolio = useSharedPortfolio(route.params.ownerId).data;
  const items = portfolio ? sortItemsBySection(portfolio).items : [];
  return <WorkViewer items={items} initialItemId={route.params.itemId} isTemporary />;
}
