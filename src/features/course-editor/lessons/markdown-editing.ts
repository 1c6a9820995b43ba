export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorState extends TextSelection {
  text: string;
}

/** The prefix that a new format replaces. A plus sign or a year is part of the text. */
const BLOCK_PREFIX_PATTERN = /^(?:#{1,6}|[-*]|\d{1,3}\.) /;

/** Markdown ignores an emphasis marker that has a space on its inner side. */
function trimSelection({ text, start, end }: EditorState): TextSelection {
  const selectedText = text.slice(start, end);
  const trimmedStart = end - selectedText.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + selectedText.trim().length };
}

function toggleEmphasis(state: EditorState, marker: string): EditorState {
  const { start, end } = trimSelection(state);
  const before = state.text.slice(0, start);
  const selectedText = state.text.slice(start, end);
  const after = state.text.slice(end);
  const { length } = marker;
  if (before.endsWith(marker) && after.startsWith(marker)) {
    const text = before.slice(0, -length) + selectedText + after.slice(length);
    return { text, start: start - length, end: end - length };
  }
  const text = before + marker + selectedText + marker + after;
  return { text, start: start + length, end: end + length };
}

function toggleLinePrefix(
  { text, start, end }: EditorState,
  getPrefix: (index: number) => string,
): EditorState {
  const blockStart = text.slice(0, start).lastIndexOf('\n') + 1;
  const blockEnd = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
  const lines = text.slice(blockStart, blockEnd).split(/\n+/);
  const isApplied = lines.every((line, index) => line.startsWith(getPrefix(index)));
  const block = lines
    .map(
      (line, index) => (isApplied ? '' : getPrefix(index)) + line.replace(BLOCK_PREFIX_PATTERN, ''),
    )
    .join('\n');
  const cursor = blockStart + block.length;
  return {
    text: text.slice(0, blockStart) + block + text.slice(blockEnd),
    start: cursor,
    end: cursor,
  };
}

/** Puts the cursor in the link's URL, or in its label when the selection is empty. */
function insertLink({ text, start, end }: EditorState): EditorState {
  const cursor = start === end ? start + 1 : end + 3;
  return {
    text: `${text.slice(0, start)}[${text.slice(start, end)}]()${text.slice(end)}`,
    start: cursor,
    end: cursor,
  };
}

export const MARKDOWN_FORMATS = {
  heading: (state) => toggleLinePrefix(state, () => '## '),
  bold: (state) => toggleEmphasis(state, '**'),
  italic: (state) => toggleEmphasis(state, '_'),
  bulletList: (state) => toggleLinePrefix(state, () => '- '),
  numberedList: (state) => toggleLinePrefix(state, (index) => `${index + 1}. `),
  link: insertLink,
} satisfies Record<string, (state: EditorState) => EditorState>;

export type MarkdownFormat = keyof typeof MARKDOWN_FORMATS;

/** Adds a stored image as its own paragraph after the selection. */
export function insertImage(
  { text, end }: EditorState,
  { fileKey, alt }: { fileKey: string; alt: string },
): EditorState {
  const image = `![${alt.replace(/[[\]\\]/g, '\\$&')}](/files/${fileKey})\n\n`;
  const before = [text.slice(0, end).trimEnd(), image].filter(Boolean).join('\n\n');
  return { text: before + text.slice(end).trimStart(), start: before.length, end: before.length };
}
