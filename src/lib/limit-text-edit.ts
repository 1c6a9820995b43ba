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
  const remainder = previous.slice(countCommonPrefix(previous, edited));
  const suffixLength = countCommonPrefix(remainder.reverse(), [...edited].reverse());
  edited.splice(Math.max(0, maxLength - suffixLength), edited.length - maxLength);
  return edited.join('');
}
