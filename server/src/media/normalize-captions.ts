import { parseVTTTimestamp } from 'media-captions';
import { ApiError } from '../http/api-error.ts';

/** Also matches a mistyped time, and an arrow that autocorrect has changed. */
const TIMING_PATTERN = /^(-?\w+:\w+[:.,][\w:.,;]*)\s*[-–—]+>\s*(\S*)/;
/** Microsoft Teams writes times such as 0:0:3.540. */
const UNPADDED_PATTERN = /(?<=^|:)\d(?!\d)/g;
const CUE_NUMBER_PATTERN = /^\d+$/;

export function isWebVtt(text: string): boolean {
  return text.trimStart().startsWith('WEBVTT');
}

/** Returns the line with WebVTT's decimal points, and without cue settings or coordinates. */
function normalizeTiming([line, ...times]: RegExpExecArray, lineNumber: number): string {
  const [start = '', end = ''] = times.map((time) =>
    time.replace(',', '.').replace(UNPADDED_PATTERN, '0$&'),
  );
  const startSeconds = parseVTTTimestamp(start);
  const endSeconds = parseVTTTimestamp(end);
  if (startSeconds === null || endSeconds === null || endSeconds < startSeconds) {
    throw new ApiError(
      'captions_time_invalid',
      `line ${lineNumber} has the invalid timing "${line.slice(0, 60)}"`,
    );
  }
  return `${start} --> ${end}`;
}

/**
 * Rewrites WebVTT or SRT as the blocks that the parser expects. It would silently drop a cue that
 * has an invalid timing, no empty line before it, or an empty line inside it.
 */
export function normalizeCaptions(text: string): string {
  // Only WebVTT has blocks that are not cues, such as NOTE, which an empty line starts.
  const keepsEmptyLines = isWebVtt(text);
  const lines: string[] = [];
  const sourceLines = text.split(/\r{0,2}\n|\r/).map((line) => line.trim());

  sourceLines.forEach((line, index) => {
    const timing = TIMING_PATTERN.exec(line);
    const previousLine = lines.at(-1) ?? '';
    const followsCueNumber =
      !sourceLines[index - 2] && CUE_NUMBER_PATTERN.test(sourceLines[index - 1] ?? '');
    if (timing) {
      if (CUE_NUMBER_PATTERN.test(previousLine)) lines.pop();
      lines.push('', normalizeTiming(timing, index + 1));
    } else if (line && followsCueNumber) {
      throw new ApiError(
        'captions_time_invalid',
        `line ${index + 1} follows a cue number, but is no timing`,
      );
    } else if (line || (keepsEmptyLines && !TIMING_PATTERN.test(previousLine))) {
      lines.push(line);
    }
  });
  return lines.join('\n');
}
