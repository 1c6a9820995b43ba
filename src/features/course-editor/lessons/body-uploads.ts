import type { Session } from '@/session/session';

/** Includes an image whose Markdown is incomplete because it is being edited. */
export function listBodyUploadKeys({ uploadQueue }: Session, body: string): string[] {
  return Object.keys(uploadQueue.store.getState()).filter((key) => body.includes(key));
}
