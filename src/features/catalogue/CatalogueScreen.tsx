import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function CatalogueScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Catalogue" />
    </Screen>
  );
}
