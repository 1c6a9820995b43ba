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
    },
    { title: 'The fashion figure', summary: 'Draw a croquis that you can dress again and again.' },
    { title: 'Technical flats', summary: 'Describe a garment so that someone else can make it.' },
    {
      title: 'A five-piece collection',
      summary: 'Edit your designs into a line-up, and present it.',
      milestone: { title: 'Collection line-up', dueWeek: 8 },
    },
  ],
};
