import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WorkViewer } from '@/components/projects/WorkViewer';
import { ItemActions } from './components/ItemActions';
import { PortfolioLoader } from './components/PortfolioLoader';

export function PortfolioItemScreen({
  route,
}: StaticScreenProps<{ itemId: string }>): ReactElement {
  return (
    <PortfolioLoader>
      {(portfolio) => (
        <WorkViewer
          items={portfolio.items}
          initialItemId={route.params.itemId}
          renderActions={(item) => <ItemActions portfolio={portfolio} item={item} />}
        />
      )}
    </PortfolioLoader>
  );
}
