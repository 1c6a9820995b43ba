import { readData } from '@/services/api-client';
import type { ApiUser } from '../api-user';
import { PORTFOLIOS_BY_EMAIL } from './students/portfolios';

/** Creates and shares the portfolio of a student who has one. Their projects must exist. */
export async function seedPortfolio({ api, user }: ApiUser): Promise<void> {
  const seed = PORTFOLIOS_BY_EMAIL[user.email];
  if (!seed) return;

  const { sections, coverCaption, ...fields } = seed;
  const projects = (await readData(api.GET('/projects'))).items;
  const items = projects.flatMap((project) => project.items);

  function getItemId(caption: string): string {
    const item = items.find((candidate) => candidate.caption === caption);
    if (!item) throw new Error(`${user.email} has no work item with caption "${caption}"`);
    return item.id;
  }

  const itemIds = sections.flatMap(({ captions }) => captions.map(getItemId));
  await api.PATCH('/portfolio', {
    body: { ...fields, itemIds, coverItemId: getItemId(coverCaption), visibility: 'institute' },
  });
  for (const { captions, ...body } of sections) {
    const { id: sectionId } = await readData(api.POST('/portfolio/sections', { body }));
    for (const id of captions.map(getItemId)) {
      await api.PATCH('/portfolio/items/{id}', { params: { path: { id } }, body: { sectionId } });
    }
  }
}
