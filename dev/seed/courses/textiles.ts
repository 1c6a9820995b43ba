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
      materials: [
        { type: 'text', title: 'Keeping a swatch book', file: 'textiles/keeping-a-swatch-book.md' },
      ],
      milestone: { title: 'Swatch book', dueWeek: 2 },
    },
    {
      title: 'Colour on cloth',
      summary: 'Build a palette, and mix dyes that you can repeat.',
      materials: [{ type: 'text', title: 'Depth of shade', file: 'textiles/depth-of-shade.md' }],
    },
    {
      title: 'Indigo and resist',
      summary: 'Run a vat, and pattern cloth by folding, binding and stitching.',
      materials: [
        { type: 'pdf', title: 'Natural dye recipes', file: 'natural-dye-recipes.pdf' },
        { type: 'text', title: 'Four ways to resist', file: 'textiles/four-ways-to-resist.md' },
        { type: 'link', title: 'Shibori', url: 'https://en.wikipedia.org/wiki/Shibori' },
      ],
      milestone: { title: 'Indigo sampler', dueWeek: 5 },
    },
    {
      title: 'Block printing',
      summary: 'Carve a block, register it and fix the print.',
      materials: [
        {
          type: 'text',
          title: 'Carving and printing a block',
          file: 'textiles/carving-and-printing-a-block.md',
        },
      ],
    },
    {
      title: 'Stitch and texture',
      summary: 'Raise the surface with running stitch, couching and appliqué.',
      materials: [
        { type: 'text', title: 'Drawing with thread', file: 'textiles/drawing-with-thread.md' },
      ],
    },
    {
      title: 'Designing a repeat',
      summary: 'Turn one motif into a length of cloth with no visible join.',
      materials: [
        {
          type: 'text',
          title: 'Block, half-drop and brick',
          file: 'textiles/block-half-drop-and-brick.md',
        },
      ],
      milestone: { title: 'Repeat print sample', dueWeek: 9 },
    },
  ],
  milestones: [
    {
      title: 'Colourways',
      dueWeek: 10,
      requiresSubmission: true,
      instructionsFile: 'milestones/colourways.md',
    },
    { title: 'Surface design review', dueWeek: 12 },
  ],
};
