import { clamp } from 'es-toolkit/math/clamp';
import { getAspectRatio, type DisplayedWork } from '../projects/displayed-work';

/** Narrower or wider work is letterboxed, so that it neither fills several screens nor is a line. */
const MIN_FRAME_RATIO = 0.5;
const MAX_FRAME_RATIO = 4;
/** Wider work would be too small at half of the screen's width. */
const MAX_PAIRED_RATIO = 1.1;

export function calculateFrameRatio(item: DisplayedWork): number {
  return clamp(getAspectRatio(item), MIN_FRAME_RATIO, MAX_FRAME_RATIO);
}

/** Alternates one item at full width with two side by side, in the order of `items`. */
export function groupIntoRows<Item extends DisplayedWork>(items: Item[]): Item[][] {
  const rows: Item[][] = [];
  let index = 0;
  while (index < items.length) {
    const pair = items.slice(index, index + 2);
    const isPaired =
      rows.at(-1)?.length === 1 && pair.every((item) => getAspectRatio(item) <= MAX_PAIRED_RATIO);
    const row = isPaired ? pair : pair.slice(0, 1);
    rows.push(row);
    index += row.length;
  }
  return rows;
}
