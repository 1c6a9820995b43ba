export const SHADOWS = {
  card: { boxShadow: '0 6px 18px rgba(9, 9, 11, 0.04)' },
  control: { boxShadow: '0 2px 6px rgba(9, 9, 11, 0.1)' },
  floating: { boxShadow: '0 10px 28px rgba(9, 9, 11, 0.16)' },
  primary: { boxShadow: '0 8px 18px rgba(16, 185, 129, 0.28)' },
} as const;
