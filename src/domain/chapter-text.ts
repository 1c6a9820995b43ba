import { formatPlaybackTime } from '@/lib/format-playback-time';
import {
  CHAPTER_LIMITS,
  sortChapters,
  type Chapter,
} from '@server/features/materials/chapters.rules';
import { normalizeLine, validateLine } from '@server/http/validation.rules';

/** 2:40, 1:02:40, 2.40 or 2m40s, with any fraction of a second. */
const TIME = '\\d{1,3}(?:(?::[0-5]\\d){1,2}(?:[.,]\\d{1,3})?|(?:\\.[0-5]\\d){1,2}|m[0-5]?\\ds)';
const FRACTION_PATTERN = /(:\d\d)[.,]\d+$/;
/** A time or a range, which may be in brackets. Captures the start. */
const TIME_LABEL = `[([]?(${TIME})(?: ?[-–—] ?${TIME})?(?!:?\\d)[)\\]]?`;
const SEPARATOR = '[-–—:;,.|• ]';
const LIST_MARKER = '(?:[-–—*•] ?|\\d{1,3}[.)] )?';
const LEADING_TIME_PATTERN = new RegExp(`^${LIST_MARKER}${TIME_LABEL}${SEPARATOR}*(.*)$`);
const TRAILING_TIME_PATTERN = new RegExp(`^${LIST_MARKER}(.*?)${SEPARATOR}{1,5}${TIME_LABEL}$`);

interface ChapterTextError {
  code:
    'missingTime' | 'missingTitle' | 'titleTooLong' | 'duplicateTime' | 'timeTooLate' | 'tooMany';
  lineNumber: number;
  line: string;
}

/** Also converts full-width digits and colons, and removes direction marks and control characters. */
function cleanLine(line: string): string {
  const text = line.replace(/[０-：]/g, (character) => character.normalize('NFKC'));
  return normalizeLine(text.replace(/[\u200e\u200f\p{Cc}]/gu, ' '));
}

function createChapter(time = '', title = ''): Chapter {
  const parts = (time.replace(FRACTION_PATTERN, '$1').match(/\d+/g) ?? []).map(Number);
  return { startSeconds: parts.reduce((total, part) => total * 60 + part, 0), title };
}

function parseLine(line: string): Chapter | null {
  const leading = LEADING_TIME_PATTERN.exec(line);
  if (leading) return createChapter(leading[1], leading[2]);
  const trailing = TRAILING_TIME_PATTERN.exec(line);
  return trailing && createChapter(trailing[2], trailing[1]);
}

function findErrorCode(
  { startSeconds, title }: Chapter,
  earlierChapters: Chapter[],
  durationSeconds: number,
): ChapterTextError['code'] | null {
  if (!title) return 'missingTitle';
  if (validateLine(title, CHAPTER_LIMITS.title)) return 'titleTooLong';
  if (startSeconds >= durationSeconds) return 'timeTooLate';
  if (earlierChapters.some((chapter) => chapter.startSeconds === startSeconds))
    return 'duplicateTime';
  return earlierChapters.length >= CHAPTER_LIMITS.count.max ? 'tooMany' : null;
}

/** Reads one chapter from each line. `chapters` are those of the valid lines, in order of time. */
export function parseChapterText(
  text: string,
  durationSeconds: number | null = null,
): { chapters: Chapter[]; errors: ChapterTextError[] } {
  const maxSeconds = durationSeconds ?? CHAPTER_LIMITS.startSeconds.max;
  const chapters: Chapter[] = [];
  const errors: ChapterTextError[] = [];
  const lines = text.split(/\r\n|[\n\r\v\u2028\u2029]/).map(cleanLine);

  lines.forEach((line, index) => {
    if (!line) return;
    const chapter = parseLine(line);
    const code = chapter ? findErrorCode(chapter, chapters, maxSeconds) : 'missingTime';
    if (code) errors.push({ code, line, lineNumber: index + 1 });
    else if (chapter) chapters.push(chapter);
  });
  return { chapters: sortChapters(chapters), errors };
}

export function formatChapterText(chapters: Chapter[]): string {
  return chapters
    .map(({ startSeconds, title }) => `${formatPlaybackTime(startSeconds)} ${title}`)
    .join('\n');
}

/** Adds a line before the first later one, and leaves every other line as it was typed. */
export function insertChapterLine(text: string, chapter: Chapter): string {
  const lines = text.trim() ? text.trimEnd().split('\n') : [];
  const index = lines.findIndex(
    (line) => (parseLine(cleanLine(line))?.startSeconds ?? 0) > chapter.startSeconds,
  );
  lines.splice(index < 0 ? lines.length : index, 0, formatChapterText([chapter]));
  return lines.join('\n');
}
