import type { CourseSeed } from '../seed-types';

export const FINISHES: CourseSeed = {
  title: 'Materials and Finishes',
  discipline: 'interior',
  level: 'foundation',
  description:
    'Handle timber, stone, tile and cloth, and learn which will last where. You will finish with a sample board and a finishes schedule for one room.',
  durationWeeks: 14,
  intakeOffsetDays: -24,
  seatLimit: 20,
  published: true,
  coverFile: 'cover-materials.jpg',
  modules: [
    {
      title: 'Timber and boards',
      summary: 'Species, cuts, veneers and oils',
      materials: [
        { type: 'text', title: 'How timber moves', file: 'finishes/how-timber-moves.md' },
      ],
    },
    {
      title: 'Stone and terrazzo',
      summary: 'Porosity, finish and sealing',
      materials: [
        {
          type: 'text',
          title: 'Testing a stone sample',
          file: 'finishes/testing-a-stone-sample.md',
        },
      ],
      milestone: {
        title: 'Stain test results',
        dueWeek: 4,
        requiresSubmission: true,
        instructionsFile: 'milestones/stain-test-results.md',
      },
    },
    {
      title: 'Tile and glass',
      summary: 'Setting out, grout and slip resistance',
      materials: [
        { type: 'text', title: 'Setting out tiles', file: 'finishes/setting-out-tiles.md' },
      ],
    },
    {
      title: 'Paint and plaster',
      summary: 'Sheen, limewash and breathable walls',
      materials: [
        { type: 'text', title: 'Choosing a sheen', file: 'finishes/choosing-a-sheen.md' },
      ],
    },
    {
      title: 'Metals',
      summary: 'Patina, plating and powder coating',
      materials: [
        {
          type: 'text',
          title: 'Living and sealed finishes',
          file: 'finishes/living-and-sealed-finishes.md',
        },
      ],
    },
    {
      title: 'Cloth, cane and leather',
      summary: 'Wear, fading and fire safety',
      materials: [
        { type: 'text', title: 'Specifying for wear', file: 'finishes/specifying-for-wear.md' },
      ],
    },
    {
      title: 'The sample board',
      summary: 'Combine, label and specify',
      materials: [
        {
          type: 'text',
          title: 'Building a sample board',
          file: 'finishes/building-a-sample-board.md',
        },
      ],
      milestone: { title: 'Sample board', dueWeek: 14 },
    },
  ],
};
