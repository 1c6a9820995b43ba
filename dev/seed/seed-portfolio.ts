import { readData } from '@/services/api-client';
import type { ApiUser } from '../api-user';
import { STUDENT_LOGIN } from './logins';

interface PortfolioSeed {
  title: string;
  bio: string;
  /** Identifies the student's work items, in the portfolio's order. */
  captions: string[];
}

const PORTFOLIOS_BY_EMAIL: Record<string, PortfolioSeed> = {
  [STUDENT_LOGIN.email]: {
    title: 'Cloth and Climate',
    bio: 'Natural fibres, hand printing and clothes that breathe.',
    captions: [
      'Wrap dress in washed linen',
      'Unlined jacket and wide trousers',
      'Marigold repeat on indigo cotton',
      'Block-printed skirt in indigo',
      'Seven colours, from wet slate to madder',
    ],
  },
  'omar@example.com': {
    title: 'Quiet Rooms',
    bio: 'Small interiors in deep colours, planned around daylight and one good chair.',
    captions: [
      'The alcove wall in deep green',
      'Fluted oak, glazed tile and terrazzo',
      'Paint samples, tested at noon and at dusk',
    ],
  },
};

/** Creates and shares the portfolio of a student who has one. Their projects must exist. */
export async function seedPortfolio({ api, user }: ApiUser): Promise<void> {
  const seed = PORTFOLIOS_BY_EMAIL[user.email];
  if (!seed) return;

  const { captions, ...fields } = seed;
  const projects = (await readData(api.GET('/projects'))).items;
  const items = projects.flatMap((project) => project.items);
  const itemIds = captions.map((caption) => {
    const item = items.find((candidate) => candidate.caption === caption);
    if (!item) throw new Error(`${user.email} has no work item with caption "${caption}"`);
    return item.id;
  });
  await api.PATCH('/portfolio', { body: { ...fields, itemIds, visibility: 'institute' } });
}
