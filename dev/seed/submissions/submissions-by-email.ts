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
      time: '21:42',
      note: 'Sorry that this is late. I recut the back after the fitting.',
      items: [{ artwork: 'striped-shift', caption: 'The block as a shift dress' }],
    },
  ],
  'linh@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -14,
      time: '18:05',
      items: [{ artwork: 'plum-jacket' }],
      review: {
        offsetDays: -12,
        time: '10:35',
        isRevisionRequested: true,
        comments: [
          { body: 'A jacket has too much ease to test the block. Draw something fitted.' },
        ],
      },
    },
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -8,
      time: '09:26',
      note: 'The waist darts now end under the belt.',
      items: [{ artwork: 'dotted-dress', caption: 'Front view' }, { artwork: 'plum-jacket' }],
    },
  ],
  'nia@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -11,
      time: '14:12',
      items: [{ artwork: 'crimson-jumpsuit', caption: 'The block as a jumpsuit' }],
      review: {
        offsetDays: -2,
        time: '15:10',
        grade: 'A',
        isReturned: false,
        comments: [
          { body: 'A clean shoulder line.', itemIndex: 0, xFraction: 0.52, yFraction: 0.23 },
        ],
      },
    },
  ],
  'sara@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -10,
      time: '20:31',
      items: [{ artwork: 'peplum-top' }, { artwork: 'bias-gown' }],
      review: {
        offsetDays: -2,
        time: '15:45',
        grade: 'B',
        isReturned: false,
        comments: [{ body: 'Well balanced. The back armhole needs more ease.' }],
      },
    },
    {
      milestoneTitle: 'First toile fitting',
      offsetDays: -5,
      time: '12:48',
      items: [{ artwork: 'bias-gown' }],
      review: {
        offsetDays: -3,
        time: '11:05',
        grade: 'B',
        comments: [{ body: 'Let the hem drop for longer.' }],
      },
    },
  ],
  'tomas@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -8,
      time: '16:58',
      items: [{ artwork: 'check-sundress' }],
    },
    {
      milestoneTitle: 'First toile fitting',
      offsetDays: -4,
      time: '19:17',
      items: [{ artwork: 'circle-skirt' }],
      review: {
        offsetDays: -3,
        time: '11:30',
        grade: 'A',
        comments: [{ body: 'The skirt falls cleanly.' }],
      },
    },
  ],
  'yuki@example.com': [
    {
      milestoneTitle: 'Bodice block',
      offsetDays: -9,
      time: '22:09',
      items: [{ artwork: 'herringbone-dress', caption: 'Front view' }],
    },
  ],
  'omar@example.com': [
    {
      milestoneTitle: 'Stain test results',
      offsetDays: -6,
      time: '13:37',
      note: 'Only the glazed tile came through unmarked.',
      items: [{ artwork: 'cafe-finishes', caption: 'After one hour' }],
      review: {
        offsetDays: -4,
        time: '16:20',
        grade: 'A',
        comments: [
          { body: 'A fair test, clearly recorded.' },
          { body: 'Seal this and test it again.', itemIndex: 0, xFraction: 0.62, yFraction: 0.68 },
        ],
      },
    },
  ],
};
