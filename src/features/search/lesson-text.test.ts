import { extractLessonText, findLessonPosition } from './lesson-text';

it('includes typed list markers and signs, but no bullets or checkboxes', () => {
  expect(extractLessonText('1919. Opens\n1925. Moves\n\n- [ ] L*W*H\n- Pins')).toBe(
    '1919. Opens 1925. Moves L*W*H Pins',
  );
});

it('finds the position of a list item by its number', () => {
  expect(findLessonPosition('1919. Opens\n1925. Moves\n', ['1925'])).toBe(0.5);
});
