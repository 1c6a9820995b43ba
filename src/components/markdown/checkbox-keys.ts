import { normalizeLine } from '@server/http/validation.rules';
import { getBlockText, type Block } from './markdown-blocks';

/** Two texts and a number stay within `CHECKBOX_LIMITS.itemKey`. */
const MAX_TEXT_LENGTH = 240;

function getKeyText(block: Block): string {
  return Array.from(normalizeLine(getBlockText(block)).toLowerCase())
    .slice(0, MAX_TEXT_LENGTH)
    .join('');
}

/** Returns the new count of `key`. */
function incrementCount(counts: Map<string, number>, key: string): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

/**
 * Returns the `itemKey` of each checkbox, at its `index`. A key is the item's text, so it follows
 * the item when others are added, moved or removed. A repeated text also gets the nearest unique
 * text above it and its count since then. Saved states refer to these keys: do not change them.
 */
export function listCheckboxKeys(blocks: Block[]): string[] {
  const entries = blocks.map((block) => ({ ...block, text: getKeyText(block) }));
  const textCounts = new Map<string, number>();
  for (const { text } of entries) incrementCount(textCounts, text);

  const keyCounts = new Map<string, number>();
  const keys: string[] = [];
  let uniqueText = '';
  for (const { text, containers } of entries) {
    if (textCounts.get(text) === 1) uniqueText = text;
    const { checkbox, isStart } = containers.at(-1) ?? {};
    if (!checkbox || !isStart) continue;
    const scopedText = `${text}\n${uniqueText}`;
    // The server trims a key, and an item can be empty.
    keys[checkbox.index] =
      textCounts.get(text) === 1
        ? text
        : `${scopedText}\n${incrementCount(keyCounts, scopedText)}`.trim();
  }
  return keys;
}
