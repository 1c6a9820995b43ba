import type { UpdatePortfolioRequest } from '@/services/generated/api';
import { STUDENT_LOGIN } from '../logins';

/** A caption identifies one of the student's work items. */
interface PortfolioSeed extends UpdatePortfolioRequest {
  coverCaption: string;
  sections: { title: string; description: string; captions: string[] }[];
}

export const PORTFOLIOS_BY_EMAIL: Record<string, PortfolioSeed> = {
  [STUDENT_LOGIN.email]: {
    title: 'Cloth and Climate',
    bio: [
      'Natural fibres, hand printing and clothes that breathe.',
      'I grew up in Jaipur, where summer decides what you wear. I drape first and draft second, print my own cloth, and test every toile by wearing it for a day.',
      'I am looking for a summer placement in a womenswear or textile studio.',
    ].join('\n\n'),
    contactEmail: STUDENT_LOGIN.email,
    contactPhone: '+44 7700 900142',
    contactUrl: 'https://example.com/asha-verma',
    coverCaption: 'Wrap dress in washed linen',
    sections: [
      {
        title: 'Linen capsule',
        description:
          'A small wardrobe for a hot climate. Nothing is lined or fused: the shape comes from the grain, and every seam stands clear of the skin so that air can move.',
        captions: [
          'Unlined jacket and wide trousers',
          'Wrap dress in washed linen',
          'Shirt flat with three cloth options',
        ],
      },
      {
        title: 'Marigold and indigo',
        description:
          'One carved flower, printed as a half-drop repeat. I scaled the block to stay whole inside a gather, and took the palette from the first week of the monsoon.',
        captions: [
          'Block-printed skirt in indigo',
          'Marigold repeat on indigo cotton',
          'Seven colours, from wet slate to madder',
        ],
      },
      {
        title: 'From cloth to room',
        description:
          'The same colours at another scale: an alcove at home, redrawn around one good chair, in materials that stay cool to the touch.',
        captions: ['Elevation with arched shelving', 'Oak, glazed tile, terrazzo and cane'],
      },
    ],
  },
  'omar@example.com': {
    title: 'Quiet Rooms',
    bio: 'Small interiors in deep colours, planned around daylight and one good chair.',
    theme: 'studio',
    contactEmail: 'omar@example.com',
    coverCaption: 'The alcove wall in deep green',
    sections: [
      {
        title: 'North light',
        description:
          'Finishes for a study that never sees the sun, chosen at the hours it is used.',
        captions: [
          'The alcove wall in deep green',
          'Fluted oak, glazed tile and terrazzo',
          'Paint samples, tested at noon and at dusk',
        ],
      },
    ],
  },
};
