import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { VideoHostProps } from '@/device/video-host';

/** Tests read its props, send its events with `fireEvent`, and find its last seek in its text. */
export function FakeVideoHost({ ref, ...props }: VideoHostProps): ReactElement {
  const [lastCommand, setLastCommand] = useState('');
  useImperativeHandle(ref, () => ({ seekTo: (seconds) => setLastCommand(`seekTo ${seconds}`) }));
  return (
    <Text testID="video-host" {...props}>
      {lastCommand}
    </Text>
  );
}
