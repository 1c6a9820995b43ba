export const NOTE_LIMITS = { body: { min: 1, max: 5000 } } as const;

export function validateNoteBody(body: string): 'required' | 'too_big' | undefined {
  const { length } = body.trim();
  if (length < NOTE_LIMITS.body.min) return 'required';
  return length > NOTE_LIMITS.body.max ? 'too_big' : undefined;
}
