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
      materials: [
        {
          type: 'text',
          title: 'Drafting a straight skirt',
          file: 'pattern-cutting/drafting-a-straight-skirt.md',
        },
      ],
      milestone: { title: 'Skirt toile', dueWeek: 3 },
    },
    {
      title: 'Bodice and darts',
      summary: 'Shape flat paper to the bust',
      materials: [
        {
          type: 'text',
          title: 'Drafting the bodice',
          file: 'pattern-cutting/drafting-the-bodice.md',
        },
      ],
    },
    {
      title: 'The set-in sleeve',
      summary: 'Match a cap to its armhole',
      materials: [
        {
          type: 'text',
          title: 'Walking the sleeve',
          file: 'pattern-cutting/walking-the-sleeve.md',
        },
      ],
      milestone: { title: 'Bodice and sleeve toile', dueWeek: 8 },
    },
    {
      title: 'Collars and openings',
      summary: 'Stands, plackets and facings',
      materials: [
        {
          type: 'text',
          title: 'Adding a button stand',
          file: 'pattern-cutting/adding-a-button-stand.md',
        },
      ],
    },
    {
      title: 'The production pattern',
      summary: 'Allowances, notches and lay plans',
      materials: [
        {
          type: 'text',
          title: 'Finishing a pattern',
          file: 'pattern-cutting/finishing-a-pattern.md',
        },
      ],
      milestone: { title: 'Shirt pattern', dueWeek: 12 },
    },
  ],
};
