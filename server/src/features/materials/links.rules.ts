import { removeInvisibleCharacters } from '../../http/validation.rules.ts';

/** The lookahead keeps `example.com:8080` from being read as a scheme. */
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
/** A typed `https://` in front of a pasted address. */
const REPEATED_SCHEME_PATTERN = /^https?:\/\/(?=https?:\/\/)/i;

const YOUTUBE_HOST_PATTERN = /^(?:(?:www|m|music)\.)?youtube(?:-nocookie)?\.com$/;
const YOUTUBE_PATH_PATTERN = /^\/(?:embed|shorts|live|v)\/([^/]+)/;
/** `videoseries` and `live_stream` have an id's length, but embed a playlist and a channel. */
const VIDEO_ID_PATTERN = /^(?!videoseries|live_stream)[\w-]{11}$/;
const START_TIME_PATTERN = /^(?:(\d{1,3})h)?(?:(\d{1,4})m)?(?:(\d{1,6})s?)?$/;

export interface YouTubeVideo {
  videoId: string;
  startSeconds: number;
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function parseLinkUrl(input: string): URL | null {
  const text = removeInvisibleCharacters(input).trim().replace(REPEATED_SCHEME_PATTERN, '');
  // `URL` would join a second address, or the words after the first, into a broken link.
  if (/\s/.test(text)) return null;
  if (SCHEME_PATTERN.test(text)) return /^https?:/i.test(text) ? parseUrl(text) : null;
  const url = parseUrl(`https://${text}`);
  // With a scheme added, a single word or an email address would also parse.
  return url?.hostname.includes('.') && !url.username ? url : null;
}

/** Returns an absolute `http` or `https` URL, or null. Input without a scheme gets `https://`. */
export function normalizeLinkUrl(input: string): string | null {
  return parseLinkUrl(input)?.href ?? null;
}

function findVideoId({ hostname, pathname, searchParams }: URL): string | null {
  if (hostname === 'youtu.be') return pathname.split('/')[1] ?? null;
  if (!YOUTUBE_HOST_PATTERN.test(hostname)) return null;
  return YOUTUBE_PATH_PATTERN.exec(pathname)?.[1] ?? searchParams.get('v');
}

function parseStartSeconds({ searchParams, hash }: URL): number {
  const startTime = searchParams.get('t') ?? searchParams.get('start') ?? hash.replace('#t=', '');
  const [, hours = 0, minutes = 0, seconds = 0] = START_TIME_PATTERN.exec(startTime) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Returns null unless `input` names one YouTube video. `videoId` is safe to put in a page. */
export function parseYouTubeUrl(input: string): YouTubeVideo | null {
  const url = parseLinkUrl(input);
  const videoId = url && findVideoId(url);
  if (!videoId || !VIDEO_ID_PATTERN.test(videoId)) return null;
  return { videoId, startSeconds: parseStartSeconds(url) };
}
