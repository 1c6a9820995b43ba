export const MODULE_LIMITS = {
  title: { min: 1, max: 120 },
  summary: { max: 2000 },
} as const;
