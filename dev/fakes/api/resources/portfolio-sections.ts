import { randomUUID } from 'node:crypto';
import { appendRecord, patchRecord, removeRecord } from '@/queries/core/record-lists';
import type { Portfolio, PortfolioSection } from '@/services/generated/api';
import { reorderRecords } from '@server/features/ordering/ordering.rules';
import { requireRecord } from '@server/http/api-error';
import { checkExpectedValues } from '@server/http/conflicts';
import type { FakeDatabase } from '../database';
import { Created, defineRoute } from '../define-route';
import { getOrCreatePortfolio, updatePortfolio } from './portfolio';

function changeSections(
  database: FakeDatabase,
  ownerId: string,
  getSections: (sections: PortfolioSection[]) => PortfolioSection[],
): Portfolio {
  const sections = getSections(getOrCreatePortfolio(database, ownerId).sections);
  return updatePortfolio(database, ownerId, { sections });
}

export const portfolioSectionRoutes = [
  defineRoute('POST /portfolio/sections', (database, { user, body }) => {
    const section = { id: randomUUID(), description: null, ...body };
    changeSections(database, user.id, (sections) => appendRecord(sections, section));
    return new Created(section);
  }),

  defineRoute('PUT /portfolio/sections/order', (database, { user, body }) =>
    changeSections(database, user.id, (sections) => reorderRecords(sections, body.ids)),
  ),

  defineRoute('PATCH /portfolio/sections/{id}', (database, { user, params, body }) => {
    const { expectedValues, ...changes } = body;
    const portfolio = changeSections(database, user.id, (sections) =>
      patchRecord(sections, params.id, changes),
    );
    return requireRecord(
      portfolio.sections.find(({ id }) => id === params.id),
      'section',
      params.id,
    );
  }),

  defineRoute('DELETE /portfolio/sections/{id}', (database, { user, params, body }) => {
    const section = getOrCreatePortfolio(database, user.id).sections.find(
      ({ id }) => id === params.id,
    );
    checkExpectedValues(requireRecord(section, 'section', params.id), { ...body });
    changeSections(database, user.id, (sections) => removeRecord(sections, params.id));
  }),
];
