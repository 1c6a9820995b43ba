import type { CourseSeed } from '../seed-types';

export const TEXTILES: CourseSeed = {
  title: 'Textile and Surface Design',
  discipline: 'fashion',
  level: 'foundation',
  description:
    'Dye, print and stitch your own cloth. You will build a swatch book, keep an indigo vat and finish with a printed length in repeat.',
  durationWeeks: 12,
  intakeOffsetDays: -65,
  seatLimit: 18,
  published: true,
  coverFile: 'cover-textiles.jpg',
  modules: [
    {
      title: 'Fibres and weaves',
      summary: 'Identify a cloth by eye and hand, and start a swatch book.',
      milestone: { title: 'Swatch book', dueWeek: 2 },
    },
    { title: 'Colour on cloth', summary: 'Build a palette, and mix dyes that you can repeat.' },
    {
      title: 'Indigo and resist',
      summary: 'Run a vat, and pattern cloth by folding, binding and stitching.',
      materials: [{ type: 'link', title: 'Shibori', url: 'https://en.wikipedia.org/wiki/Shibori' }],
      milestone: { title: 'Indigo sampler', dueWeek: 5 },
    },
    { title: 'Block printing', summary: 'Carve a block, register it and fix the print.' },
    {
      title: 'Stitch and texture',
      summary: 'Raise the surface with running stitch, couching and appliqué.',
    },
    {
      title: 'Designing a repeat',
      summary: 'Turn one motif into a length of cloth with no visible join.',
      milestone: { title: 'Repeat print sample', dueWeek: 9 },
    },
  ],
  milestones: [{ title: 'Surface design review', dueWeek: 12 }],
};
