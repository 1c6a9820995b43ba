import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollProps } from './use-scroll-props';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?(): Promise<unknown>;
}

export function ScreenScrollView({
  onRefresh,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        { flexGrow: 1, gap: 16 },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
