import type { CourseSeed } from '../seed-types';

export const PATTERN_CUTTING: CourseSeed = {
  title: 'Pattern Cutting',
  discipline: 'fashion',
  level: 'foundation',
  description:
    'Draft a skirt, bodice and sleeve from body measurements, then adapt them into patterns of your own.',
  durationWeeks: 12,
  intakeOffsetDays: 24,
  seatLimit: 12,
  published: true,
  coverFile: 'cover-pattern-cutting.jpg',
  modules: [
    {
      title: 'Measuring the body',
      summary: 'Landmarks, size charts and ease',
      materials: [
        {
          type: 'text',
          title: 'Before the first class',
          file: 'pattern-cutting/before-the-first-class.md',
        },
      ],
    },
    {
      title: 'The skirt block',
      summary: 'Draft, toile and correct',
      milestone: { title: 'Skirt toile', dueWeek: 3 },
    },
    { title: 'Bodice and darts', summary: 'Shape flat paper to the bust' },
    {
      title: 'The set-in sleeve',
      summary: 'Match a cap to its armhole',
      milestone: { title: 'Bodice and sleeve toile', dueWeek: 8 },
    },
    { title: 'Collars and openings', summary: 'Stands, plackets and facings' },
    {
      title: 'The production pattern',
      summary: 'Allowances, notches and lay plans',
      milestone: { title: 'Shirt pattern', dueWeek: 12 },
    },
  ],
};
