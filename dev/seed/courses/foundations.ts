import type { CourseSeed } from '../seed-types';

export const FOUNDATIONS: CourseSeed = {
  title: 'Fashion Design Foundations',
  discipline: 'fashion',
  level: 'foundation',
  description:
    'Take one idea from research to a five-piece collection. No drawing or sewing experience is needed.',
  durationWeeks: 8,
  intakeOffsetDays: -140,
  seatLimit: 24,
  published: true,
  coverFile: 'cover-collection.jpg',
  modules: [
    {
      title: 'Research and concept',
      summary: 'Collect first-hand sources, and edit them into a colour story.',
      materials: [
        {
          type: 'text',
          title: 'From research to colour story',
          file: 'foundations/from-research-to-colour-story.md',
        },
      ],
    },
    {
      title: 'The fashion figure',
      summary: 'Draw a croquis that you can dress again and again.',
      materials: [
        { type: 'text', title: 'Drawing a croquis', file: 'foundations/drawing-a-croquis.md' },
      ],
    },
    {
      title: 'Technical flats',
      summary: 'Describe a garment so that someone else can make it.',
      materials: [
        {
          type: 'text',
          title: 'Drawing a shirt flat',
          file: 'foundations/drawing-a-shirt-flat.md',
        },
      ],
    },
    {
      title: 'A five-piece collection',
      summary: 'Edit your designs into a line-up, and present it.',
      materials: [
        { type: 'text', title: 'Editing a line-up', file: 'foundations/editing-a-line-up.md' },
      ],
      milestone: { title: 'Collection line-up', dueWeek: 8 },
    },
  ],
};
