import { parseText, tokenizeVTTCue } from 'media-captions';
import type { Cue } from '../features/files/files.schemas.ts';
import { ApiError } from '../http/api-error.ts';
import { normalizeLine } from '../http/validation.rules.ts';
import { normalizeCaptions } from './normalize-captions.ts';

/** Style and voice tags, word timestamps, and positions such as `{\an8}`. */
const MARKUP_PATTERN =
  /<\/?(?:[bciuv]|font|lang|ruby|rt|span)(?:[ .][^<>]*)?>|<\d+:[\d:.]+>|\{\\[^{}]*\}/gi;

function extractLines(cueText: string): string[] {
  // The tokenizer would take the `<` of "ease < 2 cm" for a tag, and drop the rest.
  const text = cueText
    .replace(MARKUP_PATTERN, '')
    .replace(/<br ?\/?>/gi, '\n')
    .replaceAll('<', '&lt;');
  const plainText = tokenizeVTTCue({ text })[0]?.data ?? '';
  return plainText.split('\n').map(normalizeLine).filter(Boolean);
}

/** Returns the cues of a WebVTT or SRT file in order, each as one line of plain text. */
export async function parseCaptions(text: string): Promise<Cue[]> {
  const { cues: sourceCues } = await parseText(normalizeCaptions(text));
  sourceCues.sort((first, second) => first.startTime - second.startTime);
  const cues: Cue[] = [];
  let previousLine: string | undefined;

  for (const { startTime, endTime, text: cueText } of sourceCues) {
    const lines = extractLines(cueText);
    const previousCue = cues.at(-1);
    // Rolling captions, such as YouTube's automatic ones, repeat the previous cue's last line.
    if (previousCue?.endSeconds === startTime && lines[0] === previousLine) {
      lines.shift();
      if (lines.length === 0) previousCue.endSeconds = endTime;
    }
    if (lines.length === 0) continue;
    previousLine = lines.at(-1);
    cues.push({ startSeconds: startTime, endSeconds: endTime, text: lines.join(' ') });
  }

  if (cues.length === 0) throw new ApiError('captions_empty', 'file has no WebVTT or SRT cue');
  return cues;
}
