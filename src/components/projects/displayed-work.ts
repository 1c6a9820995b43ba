import { t } from 'i18next';
import type { WorkItem } from '@/services/generated/api';
import { getFileKind } from '@server/features/files/files.rules';

/** What showing a work item needs. An item of a shared portfolio names no project. */
export type DisplayedWork = Pick<
  WorkItem,
  'id' | 'fileKey' | 'mime' | 'caption' | 'width' | 'height' | 'thumbhash'
>;

/** A4 portrait, until the server has measured a PDF. */
const DEFAULT_ASPECT_RATIO = Math.SQRT1_2;

export function getAspectRatio({ width, height }: DisplayedWork): number {
  return width && height ? width / height : DEFAULT_ASPECT_RATIO;
}

export function isPdfItem({ mime }: DisplayedWork): boolean {
  return getFileKind(mime) === 'pdf';
}

/** The caption, or the type and position of an item without one. */
export function getWorkLabel(item: DisplayedWork, index: number): string {
  const key = isPdfItem(item) ? 'projects.work.pdfLabel' : 'projects.work.photoLabel';
  return item.caption ?? t(key, { position: index + 1 });
}
