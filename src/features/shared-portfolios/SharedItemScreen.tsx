import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WorkViewer } from '@/components/projects/WorkViewer';
import { useSharedPortfolio } from './queries/shared-portfolios';

export function SharedItemScreen({
  route,
}: StaticScreenProps<{ ownerId: string; itemId: string }>): ReactElement {
  const items = useSharedPortfolio(route.params.ownerId).data?.items ?? [];
  return <WorkViewer items={items} initialItemId={route.params.itemId} isTemporary />;
}
