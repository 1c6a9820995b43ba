import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { PdfHostProps } from '@/device/pdf-host';
import { createFakeViewerPage } from './pdf-viewer-page';

/**
 * Shows the current page's text. A test sends any other event with
 * `fireEvent(screen.getByTestId('pdf-host'), 'event', event)`.
 */
export function FakePdfHost({ ref, onEvent }: PdfHostProps): ReactElement {
  const [page] = useState(createFakeViewerPage);
  const [visibleText, setVisibleText] = useState<string>();
  const reportReady = useEffectEvent(() => onEvent({ type: 'ready' }));

  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({
    sendCommand(command) {
      for (const event of page.runCommand(command)) onEvent(event);
      setVisibleText(page.getVisibleText());
    },
  }));

  return <Text testID="pdf-host">{visibleText}</Text>;
}
