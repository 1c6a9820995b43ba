import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function ProjectsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Projects" />
    </Screen>
  );
}
