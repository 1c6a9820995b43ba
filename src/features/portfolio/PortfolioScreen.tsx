import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function PortfolioScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Portfolio" />
    </Screen>
  );
}
