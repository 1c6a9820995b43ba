import { STUDENT_LOGIN } from '../logins';
import type { SubmissionSeed } from '../seed-types';
import { DEMO_STUDENT_SUBMISSIONS } from './demo-student';

/** "Bodice block" was due 8 days ago at 17:00, and has a student in every state. */
export const SUBMISSIONS_BY_EMAIL: Record<string, SubmissionSeed[]> = {
  [STUDENT_LOGIN.email]: DEMO_STUDENT_SUBMISSIONS,
  'elena@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -7,
      note: 'Sorry that this is late. I recut the back after the fitting.',
      items: [{ artwork: 'shirt-flat', caption: 'The block as a shirt' }],
    },
  ],
  'linh@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -14,
      items: [{ artwork: 'linen-suit' }],
      review: {
        offsetDays: -12,
        isRevisionRequested: true,
        comments: [
          { body: 'A jacket has too much ease to test the block. Draw something fitted.' },
        ],
      },
    },
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -8,
      note: 'The waist darts now end under the belt.',
      items: [{ artwork: 'indigo-skirt', caption: 'Front view' }, { artwork: 'linen-suit' }],
    },
  ],
  'nia@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -11,
      items: [{ artwork: 'linen-suit', caption: 'A fitted top under the jacket' }],
      review: {
        offsetDays: -2,
        grade: 'A',
        isReturned: false,
        comments: [
          { body: 'A clean shoulder line.', itemIndex: 0, xFraction: 0.55, yFraction: 0.23 },
        ],
      },
    },
  ],
  'sara@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -10,
      items: [{ artwork: 'shirt-flat' }, { artwork: 'wrap-dress' }],
      review: {
        offsetDays: -2,
        grade: 'B',
        isReturned: false,
        comments: [{ body: 'Well balanced. The back armhole needs more ease.' }],
      },
    },
    {
      milestoneTitle: 'First toile fitting',
      offsetDays: -5,
      items: [{ artwork: 'wrap-dress' }],
      review: { offsetDays: -3, grade: 'B', comments: [{ body: 'Let the hem drop for longer.' }] },
    },
  ],
  'tomas@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -8,
      time: '16:58',
      items: [{ artwork: 'wrap-dress' }],
    },
    {
      milestoneTitle: 'First toile fitting',
      offsetDays: -4,
      items: [{ artwork: 'indigo-skirt' }],
      review: { offsetDays: -3, grade: 'A', comments: [{ body: 'The skirt falls cleanly.' }] },
    },
  ],
  'yuki@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -9,
      items: [{ artwork: 'linen-suit', caption: 'Front view' }, { artwork: 'colour-story' }],
    },
  ],
  'omar@example.com': [
    {
      milestoneTitle: 'Stain test results',
      offsetDays: -6,
      note: 'Only the glazed tile came through unmarked.',
      items: [{ artwork: 'material-board', caption: 'After one hour' }],
      review: {
        offsetDays: -4,
        grade: 'A',
        comments: [
          { body: 'A fair test, clearly recorded.' },
          { body: 'Seal this and test it again.', itemIndex: 0, xFraction: 0.55, yFraction: 0.52 },
        ],
      },
    },
  ],
};
