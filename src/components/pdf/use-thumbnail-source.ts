import { useCallback, useRef } from 'react';
import type { PdfCommand } from '@/device/pdf-protocol';

export interface Thumbnail {
  pageNumber: number;
  uri: string;
}

type ThumbnailListener = (thumbnail: Thumbnail) => void;

/** Returns the function that cancels the request. */
export type RequestThumbnail = (pageNumber: number, listener: ThumbnailListener) => () => void;

interface ThumbnailSource {
  requestThumbnail: RequestThumbnail;
  receiveThumbnail: ThumbnailListener;
}

/** Passes each thumbnail to the cell that requested it, so that nothing else renders or keeps it. */
export function useThumbnailSource(sendCommand: (command: PdfCommand) => void): ThumbnailSource {
  const listenersRef = useRef(new Map<number, ThumbnailListener>());
  const requestThumbnail = useCallback<RequestThumbnail>(
    (pageNumber, listener) => {
      listenersRef.current.set(pageNumber, listener);
      sendCommand({ type: 'requestThumbnail', pageNumber });
      return () => {
        listenersRef.current.delete(pageNumber);
        sendCommand({ type: 'cancelThumbnail', pageNumber });
      };
    },
    [sendCommand],
  );
  return {
    requestThumbnail,
    receiveThumbnail: (thumbnail) => listenersRef.current.get(thumbnail.pageNumber)?.(thumbnail),
  };
}
