import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Profile" />
    </Screen>
  );
}
