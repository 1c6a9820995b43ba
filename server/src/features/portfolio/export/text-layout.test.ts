import { describe, expect, it } from 'vitest';
import { findUnprintableCharacters, normalizeText } from './printable-text.ts';
import { getTextDirection, splitRuns } from './text-runs.ts';
import { wrapParagraph } from './wrap-text.ts';

describe('splitRuns', () => {
  const listRunTexts = (line) => splitRuns(line, getTextDirection(line)).map((run) => run.text);

  it('keeps text of one font in one run', () => {
    expect(listRunTexts('Áo dài lụa, 2027')).toEqual(['Áo dài lụa, 2027']);
  });

  it('orders Arabic words from right to left inside an English line', () => {
    expect(listRunTexts('Dress فستان كتان')).toEqual(['Dress ', 'كتان', ' ', 'فستان']);
  });

  it('keeps each Hebrew word in one run, from right to left', () => {
    expect(listRunTexts('נועה כהן')).toEqual(['כהן', ' ', 'נועה']);
  });

  it('keeps digits left to right in an Arabic line', () => {
    expect(listRunTexts('كتان ١٢')).toEqual(['١', '٢', ' ', 'كتان']);
  });

  it('mirrors brackets in an Arabic line', () => {
    expect(listRunTexts('كتان (١٢)')).toEqual(['(', '١', '٢', ')', ' ', 'كتان']);
  });
});

describe('wrapParagraph', () => {
  it.each([
    ['raw silk top', ['raw', 'silk', 'top']],
    ['herringbone', ['herri', 'ngbon', 'e']],
    ['亚麻连衣裙。', ['亚麻连衣', '裙。']],
  ])('wraps %s', (paragraph, expectedLines) => {
    expect(wrapParagraph(paragraph, (line) => line.length <= 5)).toEqual(expectedLines);
  });
});

describe('normalizeText', () => {
  it.each([
    ['Slim ﬁt', 'Slim fit'],
    ['1⅜″ hem', '1⅜″ hem'],
    ['10⁵', '10⁵'],
  ])('prints %s as %s', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

describe('findUnprintableCharacters', () => {
  it.each([
    'Nguye\u0302\u0303n',
    '“60 × 90” – ½ m², ₹500, €6',
    'a\u00a0b\u200bc\u202a',
    '👩🏽‍🎨❤️',
    'आशा वर्मा',
    'লক্ষ্মী પ્રિયા ਕੌਰ ಕೃಷ್ಣ ശ്രീ லட்சுமி రెడ్డి',
    'น้ำทิพย์ נועה',
    'Sketch → toile ★ ♡ ✓ ⌀ 40 ⅜',
  ])('accepts %s', (text) => {
    expect(findUnprintableCharacters(text)).toBe('');
  });
});
