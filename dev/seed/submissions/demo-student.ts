import type { SubmissionSeed } from '../seed-types';

/** Follows the skirt's side seam in work/wrap-dress.jpg. */
const SIDE_SEAM_STROKE = [
  { x: 0.535, y: 0.4 },
  { x: 0.578, y: 0.465 },
  { x: 0.615, y: 0.53 },
  { x: 0.648, y: 0.6 },
  { x: 0.677, y: 0.67 },
  { x: 0.703, y: 0.745 },
];

export const DEMO_STUDENT_SUBMISSIONS: SubmissionSeed[] = [
  {
    milestoneTitle: 'Bodice block',
    offsetDays: -15,
    time: '19:24',
    items: [{ artwork: 'indigo-skirt', caption: 'Front view' }, { artwork: 'shirt-flat' }],
    review: {
      offsetDays: -13,
      time: '10:10',
      isRevisionRequested: true,
      comments: [
        { body: 'The sleeves hide the fit. Try a design that shows the bodice.' },
        {
          body: 'This fullness covers the armhole.',
          itemIndex: 0,
          xFraction: 0.36,
          yFraction: 0.26,
        },
      ],
    },
  },
  {
    milestoneTitle: 'Bodice block',
    offsetDays: -9,
    time: '17:46',
    note: 'I moved the bust dart into the wrap and flattened the sleeve.',
    items: [
      { artwork: 'wrap-dress', caption: 'Front view' },
      { artwork: 'shirt-flat', caption: 'A shirt from the same block' },
      { artwork: 'colour-story', caption: 'Colours for the linen' },
    ],
    review: {
      offsetDays: -2,
      time: '14:30',
      grade: 'B',
      comments: [
        { body: 'Much closer. One seam to go.' },
        { body: 'The neckline sits well now.', itemIndex: 0, xFraction: 0.41, yFraction: 0.25 },
        {
          body: 'Let this seam out 1 cm, along my line.',
          itemIndex: 0,
          xFraction: 0.69,
          yFraction: 0.55,
          strokes: [SIDE_SEAM_STROKE],
          replies: ['On both sides, or only the left?', 'Both, or the hem will swing.'],
        },
      ],
    },
  },
  {
    milestoneTitle: 'Colourways',
    offsetDays: -1,
    time: '16:03',
    items: [{ artwork: 'block-print', caption: 'Marigold on indigo' }, { artwork: 'colour-story' }],
  },
];
