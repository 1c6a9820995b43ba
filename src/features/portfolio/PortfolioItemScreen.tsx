import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WorkViewer } from '@/components/projects/WorkViewer';
import { ItemActions } from './components/ItemActions';
import { PortfolioLoader } from './components/PortfolioLoader';

type PortfolioItemScreenProps = StaticScreenProps<{ itemId: string; isEditable?: boolean }>;

export function PortfolioItemScreen({ route }: PortfolioItemScreenProps): ReactElement {
  const { itemId, isEditable } = route.params;

  return (
    <PortfolioLoader>
      {({ items, itemIds }) => (
        <WorkViewer
          items={items}
          initialItemId={itemId}
          renderActions={(item) => isEditable && <ItemActions item={item} itemIds={itemIds} />}
        />
      )}
    </PortfolioLoader>
  );
}
