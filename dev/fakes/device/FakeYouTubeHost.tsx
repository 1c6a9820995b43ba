import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { YouTubeHostProps } from '@/device/youtube-host';

/** Tests read its props and send its events with `fireEvent`. Its text is `<videoId> at <second>`. */
export function FakeYouTubeHost({ ref, ...props }: YouTubeHostProps): ReactElement {
  const [seconds, setSeconds] = useState(props.startSeconds);
  useImperativeHandle(ref, () => ({ seekTo: setSeconds }));
  return <Text testID="youtube-host" {...props}>{`${props.videoId} at ${seconds}`}</Text>;
}
