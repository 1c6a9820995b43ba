import { DRAPING } from '../courses/draping';
import { FOUNDATIONS } from '../courses/foundations';
import { LIGHTING } from '../courses/lighting';
import { PATTERN_CUTTING } from '../courses/pattern-cutting';
import { TEXTILES } from '../courses/textiles';
import { STUDENT_LOGIN } from '../logins';
import type { StudentSeed } from '../seed-types';
import { DEMO_STUDENT_PROJECTS } from './projects';

export const DEMO_STUDENT: StudentSeed = {
  fullName: STUDENT_LOGIN.fullName,
  email: STUDENT_LOGIN.email,
  programmeInterest: 'fashion',
  projects: DEMO_STUDENT_PROJECTS,
  enrollments: [
    {
      course: FOUNDATIONS,
      completedModuleCount: 4,
      grades: [
        { label: 'Technical flats', grade: 'Pass' },
        {
          label: 'Collection line-up',
          grade: 'A',
          remarks: 'Five pieces that belong together. The linen suit is the strongest.',
        },
      ],
    },
    { course: DRAPING, completedModuleCount: 3 },
    {
      course: TEXTILES,
      completedModuleCount: 5,
      grades: [
        {
          label: 'Swatch book',
          grade: 'A',
          remarks: 'Thorough and clearly labelled. Your notes on handle are excellent.',
        },
      ],
    },
    {
      course: LIGHTING,
      decision: 'reject',
      rejectionMessage:
        'This course assumes that you can draw plans and sections. Take an interiors studio first, and we’d be glad to see you in the next intake.',
    },
    { course: PATTERN_CUTTING, decision: 'pending' },
  ],
};
