import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollProps } from './use-scroll-props';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
  onRefresh?(): Promise<unknown>;
}

export function ScreenScrollView({
  ref,
  onRefresh,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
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
