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
      milestone: { title: 'Stain test results', dueWeek: 4 },
    },
    { title: 'Tile and glass', summary: 'Setting out, grout and slip resistance' },
    { title: 'Paint and plaster', summary: 'Sheen, limewash and breathable walls' },
    { title: 'Metals', summary: 'Patina, plating and powder coating' },
    { title: 'Cloth, cane and leather', summary: 'Wear, fading and fire safety' },
    {
      title: 'The sample board',
      summary: 'Combine, label and specify',
      milestone: { title: 'Sample board', dueWeek: 14 },
    },
  ],
};
