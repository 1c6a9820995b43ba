import { DRAPING } from '../courses/draping';
import { FOUNDATIONS } from '../courses/foundations';
import { RESIDENTIAL } from '../courses/residential';
import { TEXTILES } from '../courses/textiles';
import type { ProjectSeed } from '../seed-types';

export const DEMO_STUDENT_PROJECTS: ProjectSeed[] = [
  {
    title: 'Linen capsule',
    description: 'Six pieces for a hot climate, cut from one cloth.',
    discipline: 'fashion',
    status: 'in_progress',
    course: DRAPING,
    items: [
      { artwork: 'linen-suit', caption: 'Unlined jacket and wide trousers' },
      { artwork: 'wrap-dress', caption: 'Wrap dress in washed linen' },
      { artwork: 'shirt-flat' },
      { artwork: 'indigo-skirt', caption: 'Block-printed skirt in indigo' },
      { artwork: 'colour-story' },
      { artwork: 'block-print' },
    ],
  },
  {
    title: 'Reading corner',
    description: 'An alcove at home, redrawn around one good chair.',
    discipline: 'interior',
    status: 'review',
    items: [
      { artwork: 'reading-corner', caption: 'Elevation with arched shelving' },
      { artwork: 'material-board', caption: 'Oak, glazed tile, terrazzo and cane' },
    ],
  },
  {
    title: 'Block print study',
    description: 'One carved flower, printed as a half-drop repeat.',
    discipline: 'fashion',
    status: 'done',
    course: TEXTILES,
    items: [
      { artwork: 'block-print', caption: 'Marigold repeat on indigo cotton' },
      { artwork: 'indigo-skirt' },
      { artwork: 'colour-story' },
    ],
  },
  {
    title: 'Monsoon colours',
    discipline: 'fashion',
    status: 'idea',
    course: TEXTILES,
    items: [{ artwork: 'colour-story', caption: 'Seven colours, from wet slate to madder' }],
  },
  {
    title: 'The white shirt',
    description: 'A technical drawing that a sample machinist could work from.',
    discipline: 'fashion',
    status: 'done',
    course: FOUNDATIONS,
    items: [{ artwork: 'shirt-flat', caption: 'Shirt flat with three cloth options' }],
  },
  { title: 'Bias evening dress', discipline: 'fashion', status: 'idea', course: DRAPING },
];

export const INTERIOR_STUDENT_PROJECTS: ProjectSeed[] = [
  {
    title: 'A room for reading',
    description: 'A north-facing study for a retired translator.',
    discipline: 'interior',
    status: 'review',
    course: RESIDENTIAL,
    items: [
      { artwork: 'study-wall', caption: 'The alcove wall in deep green' },
      { artwork: 'paint-samples', caption: 'Paint samples, tested at noon and at dusk' },
    ],
  },
  {
    title: 'Café finishes',
    discipline: 'interior',
    status: 'in_progress',
    items: [{ artwork: 'cafe-finishes', caption: 'Fluted oak, glazed tile and terrazzo' }],
  },
];
