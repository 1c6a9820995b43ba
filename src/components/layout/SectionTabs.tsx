import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from '../ui/choice';
import { SegmentedControl } from '../ui/SegmentedControl';

/** Segments that stay below a screen's header and switch its content. */
export function SectionTabs<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <View className="px-5 pb-3">
      <SegmentedControl role="tab" {...props} />
    </View>
  );
}
