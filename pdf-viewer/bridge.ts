import type { PdfCommand, PdfEvent } from '@/device/pdf-protocol';

declare const ReactNativeWebView: { postMessage(message: string): void };

export function sendEvent(event: PdfEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(onCommand: (command: PdfCommand) => void): void {
  // iOS dispatches on `window`; Android on `document`, without bubbling. Capturing receives both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) => onCommand(JSON.parse(data) as PdfCommand),
    { capture: true },
  );
}
