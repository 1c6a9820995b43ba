import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function ConsoleScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Console" />
    </Screen>
  );
}
