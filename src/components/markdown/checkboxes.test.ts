import { joinSpans } from './markdown-blocks';
import { parseMarkdown } from './parse-markdown';

const listCheckboxes = (source) =>
  parseMarkdown(source).flatMap(({ containers, content }) => {
    const checkbox = containers.at(-1)?.checkbox;
    return checkbox ? { ...checkbox, text: joinSpans(content.spans) } : [];
  });

it('indexes the checkboxes across lists and other text', () => {
  expect(listCheckboxes('- [x] Photos\n  - [ ] Back\n- Pins\n\nThen\n\n1. [X] Hem')).toEqual([
    { index: 0, isChecked: true, text: 'Photos' },
    { index: 1, isChecked: false, text: 'Back' },
    { index: 2, isChecked: true, text: 'Hem' },
  ]);
});

it('shows a checkbox without text', () => {
  expect(listCheckboxes('- [ ]')).toEqual([{ index: 0, isChecked: false, text: '' }]);
});

it.each(['[x] Photos', '- [x](https://example.com)', '- \\[x] Photos', '- Mark [x] here'])(
  'finds no checkbox in %j',
  (source) => {
    expect(listCheckboxes(source)).toEqual([]);
  },
);
