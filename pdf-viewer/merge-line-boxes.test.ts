import { mergeLineBoxes } from './merge-line-boxes';

const WORDS = [
  { left: 0, top: 0, right: 40, bottom: 10 },
  { left: 44, top: 0, right: 90, bottom: 10 },
  { left: 0, top: 11, right: 30, bottom: 21 },
];
const LINES = [
  { left: 0, top: 0, right: 90, bottom: 10 },
  { left: 0, top: 11, right: 30, bottom: 21 },
];

function transposeBox({ left, top, right, bottom }) {
  return { left: top, top: left, right: bottom, bottom: right };
}

it('returns one box for each horizontal line', () => {
  expect(mergeLineBoxes(WORDS)).toEqual(LINES);
});

it('returns one box for each vertical line', () => {
  expect(mergeLineBoxes(WORDS.map(transposeBox))).toEqual(LINES.map(transposeBox));
});

it('does not join two columns', () => {
  const cells = [WORDS[0], { left: 200, top: 0, right: 240, bottom: 10 }];

  expect(mergeLineBoxes(cells)).toEqual(cells);
});
