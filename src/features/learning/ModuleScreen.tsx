import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function ModuleScreen(
  _props: StaticScreenProps<{ courseId: string; moduleId: string }>,
): ReactElement {
  return (
    <Screen>
      <TabHeader title="Module" />
    </Screen>
  );
}
