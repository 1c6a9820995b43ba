/** A flag, or a character with its accents, skin tone and joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\u200d.?|\p{Mark}|\p{Emoji_Modifier}|[\u{e0020}-\u{e007f}])*/gsu;

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex((character, index) => character !== second[index]);
  return index === -1 ? first.length : index;
}

/**
 * Truncates what an edit inserted into `previousText`, so that `editedText` has at most `maxLength`
 * code points. The text after the insertion is kept.
 */
export function limitTextEdit(previousText: string, editedText: string, maxLength: number): string {
  const edited = Array.from(editedText);
  if (edited.length <= maxLength) return editedText;

  const previous = Array.from(previousText);
  const prefixLength = countCommonPrefix(previous, edited);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    edited.slice(prefixLength).reverse(),
  );
  const suffixIndex = edited.length - suffixLength;
  // Ends with the first code point that does not fit, whose whole grapheme is then dropped.
  const inserted = edited.slice(prefixLength, Math.max(0, maxLength - suffixLength + 1)).join('');
  const keptGraphemes = inserted.match(GRAPHEME_PATTERN)?.slice(0, -1) ?? [];
  return [...edited.slice(0, prefixLength), ...keptGraphemes, ...edited.slice(suffixIndex)].join(
    '',
  );
}
