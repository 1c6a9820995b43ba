import type { Token } from 'markdown-it';
import type { SourceLine } from './convert-pasted-list';
import { BULLETS } from './markdown-blocks';
import { getCheckbox } from './tokenizer-rules';

const MEASUREMENT = /^\p{N}[\p{N}.,/\s]*(?:(?:[cm]m|in|inch|inches)\b|["”″%°])/u;

interface List {
  startIndex: number;
  endIndex: number;
  itemIndexes: number[];
  parent?: List;
}

/** Returns the token indexes of each list, outer lists first. */
function findLists(tokens: Token[]): List[] {
  const lists: List[] = [];
  let openList: List | undefined;
  tokens.forEach(({ type }, index) => {
    if (type.endsWith('_list_open')) {
      openList = { startIndex: index, endIndex: index, itemIndexes: [], parent: openList };
      lists.push(openList);
    } else if (type === 'list_item_open') {
      openList?.itemIndexes.push(index);
    } else if (type.endsWith('_list_close') && openList) {
      openList.endIndex = index;
      openList = openList.parent;
    }
  });
  return lists;
}

/** A hyphen may be a minus beside a list of plus signs, or when every item is a measurement. */
function isSignedList({ startIndex, endIndex, itemIndexes }: List, tokens: Token[]): boolean {
  const markup = tokens[startIndex]?.markup;
  if (markup !== '-') return markup === '+';
  const adjacentTokens = [tokens[startIndex - 1], tokens[endIndex + 1]];
  return (
    adjacentTokens.some((token) => token?.tag === 'ul' && token.markup === '+') ||
    itemIndexes.every((index) => MEASUREMENT.test(tokens[index + 2]?.content ?? ''))
  );
}

/** Returns each list item's marker by token index: its number, label or sign as typed, or a bullet. */
export function findListMarkers(tokens: Token[], lines: SourceLine[]): Map<number, string> {
  const markers = new Map<number, string>();
  const unusedLabels = lines.map(({ label }) => label);
  const bulletDepths = new Map<List | undefined, number>();

  for (const list of findLists(tokens)) {
    const isSigned = isSignedList(list, tokens);
    const bulletDepth = bulletDepths.get(list.parent) ?? 0;
    const bullet = bulletDepth % 2 === 0 ? BULLETS.outer : BULLETS.inner;
    for (const index of list.itemIndexes) {
      const token = tokens[index];
      if (!token?.map) continue;
      const [lineIndex] = token.map;
      const isLiteral = token.info !== '' || (isSigned && !getCheckbox(token));
      const marker = unusedLabels[lineIndex] ?? (isLiteral ? token.info + token.markup : bullet);
      // A nested item can start on the same line.
      unusedLabels[lineIndex] = undefined;
      markers.set(index, marker);
      bulletDepths.set(list, marker === bullet ? bulletDepth + 1 : bulletDepth);
    }
  }
  return markers;
}
