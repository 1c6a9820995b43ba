import type { CourseSeed } from '../seed-types';

export const DRAPING: CourseSeed = {
  title: 'Draping and Silhouette',
  discipline: 'fashion',
  level: 'diploma',
  description:
    'Shape cloth on the form, from a calico bodice to a finished bias-cut dress. You will need a dress form and some experience with a sewing machine.',
  durationWeeks: 12,
  intakeOffsetDays: -35,
  seatLimit: 8,
  published: true,
  coverFile: 'cover-draping.jpg',
  modules: [
    {
      title: 'Preparing the form',
      summary: 'Tape, pad and measure the form, and get calico ready to drape.',
    },
    {
      title: 'Grain and balance',
      summary: 'Read the warp and weft, and make a garment hang straight.',
      materials: [
        { type: 'text', title: 'Reading a woven cloth', file: 'draping/reading-a-woven-cloth.md' },
      ],
      milestone: { title: 'Grain samples', dueWeek: 2 },
    },
    {
      title: 'The bodice block',
      summary: 'Drape a close-fitting front and back, then move the darts.',
      milestone: { title: 'Bodice block', dueWeek: 4 },
    },
    {
      title: 'Working on the bias',
      summary: 'How cloth behaves at 45 degrees, and how to cut, hang and finish it.',
      materials: [
        { type: 'pdf', title: 'Bias cutting handbook', file: 'bias-cutting-handbook.pdf' },
        { type: 'video', title: 'Draping a cowl neck', file: 'video-fashion.mp4' },
        {
          type: 'text',
          title: 'Why bias garments grow',
          file: 'draping/why-bias-garments-grow.md',
        },
        {
          type: 'text',
          title: 'Finishing a narrow hem',
          file: 'draping/finishing-a-narrow-hem.md',
        },
        {
          type: 'link',
          title: 'Museum study collection',
          url: 'https://www.vam.ac.uk/collections/fashion',
        },
      ],
      milestone: { title: 'First toile fitting', dueWeek: 6 },
    },
    {
      title: 'Skirts and flare',
      summary: 'Put fullness exactly where you want it, from A-line to full circle.',
    },
    {
      title: 'Sleeves and collars',
      summary: 'Set a sleeve that lets the arm move, and a collar that rolls.',
    },
    {
      title: 'Asymmetry and volume',
      summary: 'Pleats, twists and wraps, and the structure that holds them.',
      materials: [
        {
          type: 'link',
          title: 'Madeleine Vionnet',
          url: 'https://en.wikipedia.org/wiki/Madeleine_Vionnet',
        },
      ],
    },
    {
      title: 'From toile to garment',
      summary: 'Turn your drape into a pattern, and make it in the final cloth.',
      milestone: { title: 'Final garment', dueWeek: 12 },
    },
  ],
};
