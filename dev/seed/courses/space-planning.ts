import type { CourseSeed } from '../seed-types';

export const SPACE_PLANNING: CourseSeed = {
  title: 'Space Planning',
  discipline: 'interior',
  level: 'foundation',
  description: 'Read a floor plan, test a layout and make a small home work harder.',
  durationWeeks: 8,
  intakeOffsetDays: 87,
  seatLimit: 16,
  published: false,
  coverFile: 'cover-floor-plan.jpg',
  modules: [
    {
      title: 'Reading a plan',
      summary: 'Scales, symbols and clearances',
      materials: [
        { type: 'pdf', title: 'Symbols and scales', file: 'symbols-and-scales.pdf' },
        {
          type: 'text',
          title: 'Clearances to remember',
          file: 'space-planning/clearances-to-remember.md',
        },
      ],
    },
    { title: 'Zoning and flow', summary: 'Group activities and connect them' },
  ],
};
