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
      materials: [
        { type: 'text', title: 'Taping the form', file: 'draping/taping-the-form.md' },
        { type: 'text', title: 'Blocking the calico', file: 'draping/blocking-the-calico.md' },
        {
          type: 'pdf',
          title: 'Studio kit and measurements',
          file: 'studio-kit-and-measurements.pdf',
        },
      ],
    },
    {
      title: 'Grain and balance',
      summary: 'Read the warp and weft, and make a garment hang straight.',
      materials: [
        { type: 'text', title: 'Reading a woven cloth', file: 'draping/reading-a-woven-cloth.md' },
        { type: 'text', title: 'Checking the balance', file: 'draping/checking-the-balance.md' },
      ],
      milestone: { title: 'Grain samples', dueWeek: 2 },
    },
    {
      title: 'The bodice block',
      summary: 'Drape a close-fitting front and back, then move the darts.',
      materials: [
        { type: 'text', title: 'Draping the bodice', file: 'draping/draping-the-bodice.md' },
        {
          type: 'pdf',
          title: 'Dart manipulation workbook',
          file: 'dart-manipulation-workbook.pdf',
        },
        { type: 'text', title: 'Marking and truing', file: 'draping/marking-and-truing.md' },
      ],
      milestone: {
        title: 'Bodice block',
        dueWeek: 4,
        dueTime: '17:00',
        requiresSubmission: true,
        instructionsFile: 'milestones/bodice-block.md',
      },
    },
    {
      title: 'Working on the bias',
      summary: 'How cloth behaves at 45 degrees, and how to cut, hang and finish it.',
      materials: [
        { type: 'pdf', title: 'Bias cutting handbook', file: 'bias-cutting-handbook.pdf' },
        {
          type: 'video',
          title: 'Draping a cowl neck',
          file: 'video-fashion.mp4',
          captionsFile: 'captions-fashion.vtt',
          posterFile: 'poster-fashion.jpg',
          chapters: [
            { startSeconds: 0, title: 'Choose the cloth' },
            { startSeconds: 10, title: 'Cut the pattern' },
            { startSeconds: 20, title: 'Drape and fit' },
            { startSeconds: 30, title: 'Edit the collection' },
          ],
        },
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
      milestone: {
        title: 'First toile fitting',
        dueWeek: 6,
        dueTime: '17:00',
        requiresSubmission: true,
        instructionsFile: 'milestones/first-toile-fitting.md',
      },
    },
    {
      title: 'Skirts and flare',
      summary: 'Put fullness exactly where you want it, from A-line to full circle.',
      materials: [
        { type: 'text', title: 'Placing a flare', file: 'draping/placing-a-flare.md' },
        {
          type: 'text',
          title: 'Cutting a circle skirt',
          file: 'draping/cutting-a-circle-skirt.md',
        },
      ],
    },
    {
      title: 'Sleeves and collars',
      summary: 'Set a sleeve that lets the arm move, and a collar that rolls.',
      materials: [
        { type: 'text', title: 'Cap height and ease', file: 'draping/cap-height-and-ease.md' },
        {
          type: 'text',
          title: 'Stand, fall and roll line',
          file: 'draping/stand-fall-and-roll-line.md',
        },
      ],
    },
    {
      title: 'Asymmetry and volume',
      summary: 'Pleats, twists and wraps, and the structure that holds them.',
      materials: [
        {
          type: 'text',
          title: 'Draping a one-shoulder dress',
          file: 'draping/draping-a-one-shoulder-dress.md',
        },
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
      materials: [
        { type: 'text', title: 'Running a fitting', file: 'draping/running-a-fitting.md' },
        { type: 'text', title: 'Final garment brief', file: 'draping/final-garment-brief.md' },
      ],
      milestone: {
        title: 'Final garment',
        dueWeek: 12,
        dueTime: '17:00',
        requiresSubmission: true,
        instructionsFile: 'milestones/final-garment.md',
      },
    },
  ],
};
