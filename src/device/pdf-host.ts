import type { Ref } from 'react';
import type { PdfCommand, PdfEvent } from './pdf-protocol';

export interface PdfHostHandle {
  sendCommand(command: PdfCommand): void;
}

/** A view that fills its parent with the PDF viewer page and relays that page's messages. */
export interface PdfHostProps {
  ref: Ref<PdfHostHandle>;
  onEvent(event: PdfEvent): void;
}
