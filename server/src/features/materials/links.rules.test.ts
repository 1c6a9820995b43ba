import { describe, expect, it } from 'vitest';
import { normalizeLinkUrl, parseYouTubeUrl } from './links.rules.ts';

describe('normalizeLinkUrl', () => {
  it.each([
    [' www.example.com/Darts ', 'https://www.example.com/Darts'],
    ['example.com:8443/darts', 'https://example.com:8443/darts'],
    ['//example.com/darts', 'https://example.com/darts'],
    ['Http://Example.com/é', 'http://example.com/%C3%A9'],
    ['\u200bhttps://example.com/darts\u200e', 'https://example.com/darts'],
    ['https://https://example.com/darts', 'https://example.com/darts'],
  ])('turns %j into %s', (input, expectedUrl) => {
    expect(normalizeLinkUrl(input)).toBe(expectedUrl);
  });

  it.each([
    '',
    'darts',
    'two words.com',
    'https://example.com/darts see page 2',
    'https://example.com/darts\nhttps://example.com/hems',
    'https://',
    'tutor@example.com',
    'tel:5550100',
    'ftp://example.com',
    'JavaScript:alert(1)',
    'java\nscript:alert(1)',
  ])('refuses %j', (input) => {
    expect(normalizeLinkUrl(input)).toBeNull();
  });
});

describe('parseYouTubeUrl', () => {
  it.each([
    ['https://www.youtube.com/watch?v=aqz-KE-bpKQ', 0],
    ['https://youtu.be/aqz-KE-bpKQ?si=x1Y2z3', 0],
    ['youtu.be/aqz-KE-bpKQ?t=95', 95],
    ['https://m.youtube.com/watch?feature=share&v=aqz-KE-bpKQ&t=1m35s', 95],
    ['https://www.youtube.com/shorts/aqz-KE-bpKQ', 0],
    ['https://www.youtube.com/live/aqz-KE-bpKQ', 0],
    ['https://www.youtube-nocookie.com/embed/aqz-KE-bpKQ?start=95', 95],
    ['Https://YouTube.com/watch?v=aqz-KE-bpKQ&list=PL123 ', 0],
    ['https://www.youtube.com/watch?v=aqz-KE-bpKQ#t=1h2m3s', 3723],
    ['https://youtu.be/aqz-KE-bpKQ?t=soon', 0],
    ['https://youtu.be/aqz-KE-bpKQ\u200b', 0],
  ])('parses %s', (url, startSeconds) => {
    expect(parseYouTubeUrl(url)).toEqual({ videoId: 'aqz-KE-bpKQ', startSeconds });
  });

  it.each([
    'https://www.youtube.com/playlist?list=PL123',
    'https://www.youtube.com/embed/videoseries?list=PL123',
    'https://youtube.com.example.com/watch?v=aqz-KE-bpKQ',
    "https://www.youtube.com/watch?v=';alert(1)/",
  ])('finds no video in %s', (url) => {
    expect(parseYouTubeUrl(url)).toBeNull();
  });
});
