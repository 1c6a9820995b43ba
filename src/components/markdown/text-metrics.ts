const METRICS = {
  heading1: { fontSize: 24, lineHeight: 31 },
  heading2: { fontSize: 20, lineHeight: 27 },
  heading3: { fontSize: 17, lineHeight: 24 },
  paragraph: { fontSize: 17, lineHeight: 28 },
  small: { fontSize: 14, lineHeight: 21 },
};

export type TextRole = keyof typeof METRICS;

/** `textScale` is the reader's choice. The phone's own text size multiplies the result. */
export function getTextMetrics(
  role: TextRole,
  textScale: number,
): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = METRICS[role];
  return {
    fontSize: Math.round(fontSize * textScale),
    lineHeight: Math.round(lineHeight * textScale),
  };
}
