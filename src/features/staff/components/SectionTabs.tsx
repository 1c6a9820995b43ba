import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from '@/components/ui/choice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

/**
 * Segments that stay below a screen's header and switch its content. With large text they scroll
 * sideways, because wrapped lines would take the content's height.
 */
export function SectionTabs<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="grow px-5 pb-3"
    >
      <View className="grow">
        <SegmentedControl role="tab" {...props} />
      </View>
    </ScrollView>
  );
}
