import { insertImage, MARKDOWN_FORMATS } from './markdown-editing';

/** `‹` and `›` mark the selection. */
function parseState(markedText) {
  return {
    text: markedText.replace(/[‹›]/g, ''),
    start: markedText.indexOf('‹'),
    end: markedText.indexOf('›') - 1,
  };
}

function formatState({ text, start, end }) {
  return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
}

it.each([
  ['bold', 'Pin ‹the grain ›first', 'Pin **‹the grain›** first'],
  ['bold', 'Pin **‹the grain›**', 'Pin ‹the grain›'],
  ['italic', 'Pin ‹›', 'Pin _‹›_'],
  ['heading', 'Intro\nGr‹›ain\nEnd', 'Intro\n## Grain‹›\nEnd'],
  ['heading', '## Gr‹›ain', 'Grain‹›'],
  ['heading', '‹›\nEnd', '## ‹›\nEnd'],
  ['bulletList', '‹Pins\nTape\n›End', '- Pins\n- Tape‹›\nEnd'],
  ['numberedList', '‹- Pin\n\n- Cut›', '1. Pin\n2. Cut‹›'],
  ['heading', '1919. Bau‹›haus', '## 1919. Bauhaus‹›'],
  ['bulletList', '+ 2 cm‹›', '- + 2 cm‹›'],
  ['link', 'See ‹the archive›.', 'See [the archive](‹›).'],
  ['link', 'See ‹›', 'See [‹›]()'],
])('applies %s to %j', (format, markedText, expectedText) => {
  expect(formatState(MARKDOWN_FORMATS[format](parseState(markedText)))).toBe(expectedText);
});

it('inserts an image as its own paragraph', () => {
  const state = insertImage(parseState('Pin.‹› Cut.'), { fileKey: 'key', alt: 'Dart' });

  expect(formatState(state)).toBe('Pin.\n\n![Dart](/files/key)\n\n‹›Cut.');
});

it('escapes the brackets in an image’s alt text', () => {
  const { text } = insertImage(parseState('‹›'), { fileKey: 'key', alt: 'Step [1]' });

  expect(text).toBe('![Step \\[1\\]](/files/key)\n\n');
});
