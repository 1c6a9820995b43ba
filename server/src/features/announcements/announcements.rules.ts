export const ANNOUNCEMENT_LIMITS = {
  body: { min: 1, max: 5000 },
  enrollmentCount: { min: 1, max: 10_000 },
} as const;
