import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const webViewCommands = {
  goBack: jest.fn(),
  injectJavaScript: jest.fn(),
  postMessage: jest.fn(),
};

/** Replaces react-native-webview in an adapter's test, which reads its props and commands. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => webViewCommands);
  return <View testID="web-view" {...props} />;
}
