import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type { LinkHostProps } from '@/device/link-host';

/** Tests read its props and send its events with `fireEvent`. Going back returns to `url`. */
export function FakeLinkHost({ ref, ...props }: LinkHostProps): ReactElement {
  useImperativeHandle(ref, () => ({
    goBack: () => props.onNavigate({ url: props.url, canGoBack: false }),
  }));
  return <View testID="link-host" {...props} />;
}
