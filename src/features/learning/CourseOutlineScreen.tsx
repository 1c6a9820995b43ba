import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function CourseOutlineScreen(_props: StaticScreenProps<{ courseId: string }>): ReactElement {
  return (
    <Screen>
      <TabHeader title="CourseOutline" />
    </Screen>
  );
}
