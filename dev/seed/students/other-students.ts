import { DRAPING } from '../courses/draping';
import { FINISHES } from '../courses/finishes';
import { FOUNDATIONS } from '../courses/foundations';
import { LIGHTING } from '../courses/lighting';
import { PATTERN_CUTTING } from '../courses/pattern-cutting';
import { RESIDENTIAL } from '../courses/residential';
import { TEXTILES } from '../courses/textiles';
import type { StudentSeed } from '../seed-types';
import { INTERIOR_STUDENT_PROJECTS } from './projects';

/** With the demo student, these take every seat of DRAPING and all but 3 of RESIDENTIAL. */
export const OTHER_STUDENTS: StudentSeed[] = [
  {
    fullName: 'Rohan Shah',
    email: 'rohan@example.com',
    programmeInterest: 'fashion',
    enrollments: [{ course: DRAPING, completedModuleCount: 1 }, { course: PATTERN_CUTTING }],
  },
  {
    fullName: 'Elena Novak',
    email: 'elena@example.com',
    programmeInterest: 'fashion',
    enrollments: [
      {
        course: DRAPING,
        completedModuleCount: 2,
        grades: [
          {
            label: 'Grain samples',
            grade: 'C',
            earlierGrade: 'D',
            remarks: 'Block the calico before you cut.',
          },
        ],
      },
      { course: TEXTILES, completedModuleCount: 4, grades: [{ label: 'Swatch book', grade: 'B' }] },
      { course: PATTERN_CUTTING },
    ],
  },
  {
    fullName: 'Yuki Mori',
    email: 'yuki@example.com',
    programmeInterest: 'both',
    enrollments: [
      {
        course: DRAPING,
        completedModuleCount: 4,
        grades: [{ label: 'Grain samples', grade: 'A' }],
      },
      {
        course: TEXTILES,
        completedModuleCount: 6,
        grades: [
          { label: 'Indigo sampler', grade: 'A', remarks: 'Crisp resists and an even blue.' },
        ],
      },
      { course: RESIDENTIAL },
    ],
  },
  {
    fullName: 'Sara Aziz',
    email: 'sara@example.com',
    programmeInterest: 'both',
    enrollments: [
      {
        course: DRAPING,
        completedModuleCount: 5,
        grades: [{ label: 'Grain samples', grade: 'A' }],
      },
      { course: RESIDENTIAL, completedModuleCount: 1 },
    ],
  },
  {
    fullName: 'Tomás Brito',
    email: 'tomas@example.com',
    programmeInterest: 'fashion',
    enrollments: [
      { course: FOUNDATIONS, completedModuleCount: 4 },
      {
        course: DRAPING,
        completedModuleCount: 6,
        grades: [{ label: 'Grain samples', grade: 'B' }],
      },
    ],
  },
  {
    fullName: 'Nia Kamau',
    email: 'nia@example.com',
    programmeInterest: 'both',
    enrollments: [
      {
        course: DRAPING,
        completedModuleCount: 8,
        grades: [
          { label: 'Grain samples', grade: 'A', remarks: 'Every sample is true to the thread.' },
        ],
      },
      { course: RESIDENTIAL },
    ],
  },
  {
    fullName: 'Meera Kapoor',
    email: 'meera@example.com',
    programmeInterest: 'interior',
    enrollments: [
      { course: FINISHES, completedModuleCount: 1 },
      { course: RESIDENTIAL, decision: 'pending' },
    ],
  },
  {
    fullName: 'Daniel Okafor',
    email: 'daniel@example.com',
    programmeInterest: 'fashion',
    enrollments: [
      {
        course: TEXTILES,
        completedModuleCount: 2,
        grades: [{ label: 'Swatch book', grade: 'D', remarks: 'Add the eight missing swatches.' }],
      },
      { course: PATTERN_CUTTING },
      { course: DRAPING, decision: 'pending' },
    ],
  },
  {
    fullName: 'Linh Tran',
    email: 'linh@example.com',
    programmeInterest: 'fashion',
    enrollments: [
      { course: DRAPING, completedModuleCount: 3 },
      { course: PATTERN_CUTTING, decision: 'pending' },
    ],
  },
  {
    fullName: 'Omar Haddad',
    email: 'omar@example.com',
    programmeInterest: 'interior',
    projects: INTERIOR_STUDENT_PROJECTS,
    enrollments: [
      {
        course: RESIDENTIAL,
        completedModuleCount: 1,
        grades: [{ label: 'Entry portfolio', grade: 'Pass', remarks: 'Confident freehand plans.' }],
      },
      { course: FINISHES, completedModuleCount: 2 },
      { course: LIGHTING },
    ],
  },
  {
    fullName: 'Freya Lindqvist',
    email: 'freya@example.com',
    programmeInterest: 'interior',
    enrollments: [
      { course: RESIDENTIAL },
      { course: FINISHES, completedModuleCount: 1 },
      { course: LIGHTING },
    ],
  },
];
