import type { Material } from '@/services/generated/api';

/** Chapters and a transcript fill the space below the player, so the title and speed move to the header. */
export function hasTimedContent({ chapters, captionsKey }: Material): boolean {
  return Boolean(chapters ?? captionsKey);
}
