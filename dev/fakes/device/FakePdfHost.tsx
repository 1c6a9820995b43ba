import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { PdfHostProps } from '@/device/pdf-host';
import type { DrawnHighlight } from '@/device/pdf-protocol';
import { createFakeViewerPage } from './pdf-viewer-page';

/**
 * Shows the current page's text, and a `pdf-highlight` for each highlight.
 * A test sends any other event with
 * `fireEvent(screen.getByTestId('pdf-host'), 'event', event)`.
 */
export function FakePdfHost({ ref, onEvent }: PdfHostProps): ReactElement {
  const [page] = useState(createFakeViewerPage);
  const [visibleText, setVisibleText] = useState<string>();
  const [highlights, setHighlights] = useState<DrawnHighlight[]>([]);
  const reportReady = useEffectEvent(() => onEvent({ type: 'ready' }));

  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({
    sendCommand(command) {
      if (command.type === 'setHighlights') setHighlights(command.highlights);
      for (const event of page.runCommand(command)) onEvent(event);
      setVisibleText(page.getVisibleText());
    },
  }));

  return (
    <>
      <Text testID="pdf-host">{visibleText}</Text>
      {highlights.map(({ id }) => (
        <View key={id} testID="pdf-highlight" />
      ))}
    </>
  );
}
