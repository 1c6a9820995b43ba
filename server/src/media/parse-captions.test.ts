import { expect, it } from 'vitest';
import { parseCaptions } from './parse-captions.ts';

const SRT =
  '1\n00:00:01,000 --> 00:00:03,500\nPin the\nshoulders\n\n2\n00:00:03,500 --> 00:00:06,000\nLet it fall\n';
const WEBVTT =
  'WEBVTT - Draping\nKind: captions\n\nSTYLE\n::cue { color: lime }\n\npin\n00:01.000 --> 00:03.500 align:start\n<v Ines>Pin the <i>shoulders</i>\n\nNOTE checked\n\nfall\n00:03.500 --> 00:06.000\nLet it fall';
const ROLLING_WEBVTT =
  'WEBVTT\n\n00:00:01.000 --> 00:00:03.490\n \nPin<00:00:01.400><c> the</c><c> shoulders</c>\n\n00:00:03.490 --> 00:00:03.500\nPin the shoulders\n \n\n00:00:03.500 --> 00:00:06.000\nPin the shoulders\nLet<c> it fall</c>\n';

it.each([
  ['SRT', SRT],
  ['WebVTT with styles, notes and identifiers', WEBVTT],
  ['rolling WebVTT', ROLLING_WEBVTT],
  ['a byte order mark and CRLF', `\ufeff${SRT.replaceAll('\n', '\r\n')}`],
  ['trailing spaces', SRT.replaceAll('\n', ' \n')],
  ['no empty lines', SRT.replaceAll('\n\n', '\n')],
  ['doubled line breaks', SRT.replaceAll('\n', '\n\n')],
  ['autocorrected arrows', SRT.replaceAll(' --> ', '—>')],
  ['times without leading zeros', SRT.replaceAll('00:00:0', '0:0:')],
  ['coordinates', SRT.replace('06,000', '06,000 X1:40 X2:600 Y1:20 Y2:50')],
  ['font and position tags', SRT.replace('Let it', '{\\an8}<font color="#ff0">Let</font> it')],
  ['cues out of order', SRT.split('\n\n').reverse().join('\n\n')],
])('reads %s', async (_name, text) => {
  expect(await parseCaptions(text)).toEqual([
    { startSeconds: 1, endSeconds: 3.5, text: 'Pin the shoulders' },
    { startSeconds: 3.5, endSeconds: 6, text: 'Let it fall' },
  ]);
});

it.each([
  ['Keep the ease < 2 cm and > 1 cm', 'Keep the ease < 2 cm and > 1 cm'],
  ['Warp &amp; weft', 'Warp & weft'],
])('reads the cue text %j as %j', async (text, expectedText) => {
  const cues = await parseCaptions(SRT.replace('Pin the\nshoulders', text));

  expect(cues[0].text).toBe(expectedText);
});

it('refuses a numbered cue without a timing', async () => {
  const text = SRT.replace('00:00:03,500 --> 00:00:06,000\n', '');

  await expect(parseCaptions(text)).rejects.toMatchObject({ code: 'captions_time_invalid' });
});

it.each(['00:00:66,000', '00:00:06:12', '00:00:02,000'])(
  'names the line of the invalid end time %s',
  async (time) => {
    await expect(parseCaptions(SRT.replace('00:00:06,000', time))).rejects.toMatchObject({
      code: 'captions_time_invalid',
      message: `line 7 has the invalid timing "00:00:03,500 --> ${time}"`,
    });
  },
);
