import { diffComm } from 'node-diff3';

/** The diff takes quadratic time, and a longer passage is a rewrite in which marks would not help. */
const MAX_TOKEN_COUNT = 2000;

interface TextSpan {
  text: string;
  isChanged: boolean;
}

/** A word or a punctuation mark, with the whitespace before it. */
function splitTokens(text: string): string[] {
  return text.match(/\s*(?:[.,;:!?]|[^\s.,;:!?]+)/g) ?? [];
}

/** Splits `text` into the spans that `otherText` also has, and those that it lacks. */
export function diffWords(text: string, otherText: string): TextSpan[] {
  const tokens = splitTokens(text);
  const otherTokens = splitTokens(otherText);
  if (tokens.length + otherTokens.length > MAX_TOKEN_COUNT) return [{ text, isChanged: false }];

  return diffComm(tokens, otherTokens).flatMap((part) => {
    if (part.common) return { text: part.common.join(''), isChanged: false };
    const changedText = part.buffer1.join('');
    const words = changedText.trimStart();
    return [
      { text: changedText.slice(0, changedText.length - words.length), isChanged: false },
      { text: words, isChanged: true },
    ];
  });
}
