export const GRADES = ['A', 'B', 'C', 'D', 'E', 'F', 'Pass', 'Fail'] as const;

export const GRADE_LIMITS = {
  label: { min: 1, max: 120 },
  remarks: { max: 5000 },
} as const;
