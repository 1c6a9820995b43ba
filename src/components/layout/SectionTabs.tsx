import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from '../ui/choice';
import { SegmentedControl } from '../ui/SegmentedControl';

/** Segments that stay below a screen's header and switch its content. Large text scrolls. */
export function SectionTabs<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <View className="pb-3">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow flex-col px-5"
      >
        <SegmentedControl role="tab" {...props} />
      </ScrollView>
    </View>
  );
}
