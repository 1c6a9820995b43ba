import { parseMarkdown } from '@/components/markdown/parse-markdown';
import { mapQuotedBlocks } from './quoted-blocks';

const NOTE = { quotation: 'Press the seam.', textFraction: 0.6 };

it.each([
  ['has moved', 'Press the seam.\n\nCut.\n\nPin.', [0]],
  ['has new formatting', 'Cut.\n\nPress the **seam**.', [1]],
  ['is repeated', 'Press the seam.\n\nPin.\n\nPress the seam.', [2]],
  ['was rewritten', 'Cut.\n\nPress the hem.', []],
])('locates a quoted paragraph that %s', (_description, body, expectedIndexes) => {
  const blocks = parseMarkdown(body);

  const quotedBlocks = [...mapQuotedBlocks(blocks, [NOTE]).keys()];

  expect(quotedBlocks.map((block) => blocks.indexOf(block))).toEqual(expectedIndexes);
});
