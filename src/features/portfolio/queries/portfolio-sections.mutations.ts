import { t } from 'i18next';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getSubtreeId } from '@/offline/mutations/mutation-relations';
import { mergeChanges } from '@/queries/core/merge-changes';
import { appendRecord, patchRecord, removeRecord } from '@/queries/core/record-lists';
import { PORTFOLIO_KEY } from '@/queries/portfolio/portfolio';
import type { PortfolioSection } from '@/services/generated/api';
import { reorderRecords } from '@server/features/ordering/ordering.rules';
import { ITEMS_RECORD_ID, PORTFOLIO_RECORD_ID } from './portfolio.mutations';

type SectionName = Pick<PortfolioSection, 'id' | 'title'>;

const parentIds = [PORTFOLIO_RECORD_ID, ITEMS_RECORD_ID];

function createListUpdate(
  updateSections: (sections: PortfolioSection[]) => PortfolioSection[],
): CacheUpdate {
  return createCacheUpdate(PORTFOLIO_KEY, (portfolio) => ({
    ...portfolio,
    sections: updateSections(portfolio.sections),
  }));
}

export const createPortfolioSection: MutationDefinition<PortfolioSection> = {
  type: 'createPortfolioSection',
  operation: 'create',
  getTargets: ({ id }) => ({ recordId: id, parentIds }),
  sendRequest: (api, body) => api.POST('/portfolio/sections', { body }),
  getCacheUpdates: (section) => [createListUpdate((sections) => appendRecord(sections, section))],
  describeEdit: ({ title, description }) => ({
    title: t('portfolio.edits.createSection', { title }),
    text: description ?? undefined,
  }),
};

export const updatePortfolioSection: MutationDefinition<
  SectionName & FieldEdit<{ title?: string; description?: string }>
> = {
  type: 'updatePortfolioSection',
  operation: 'update',
  getTargets: ({ id }) => ({ recordId: id, parentIds }),
  sendRequest: (api, { id, ...edit }) =>
    api.PATCH('/portfolio/sections/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: ({ id, changes }) => [
    createListUpdate((sections) => patchRecord(sections, id, changes)),
  ],
  describeRecord: ({ title }) => ({ type: 'portfolioSection', name: title }),
  describeEdit: ({ title, changes }) => ({
    title: t('portfolio.edits.updateSection', { title }),
    text: changes.description,
  }),
  mergePayloads: mergeChanges,
};

export const deletePortfolioSection: MutationDefinition<SectionName & ConfirmedState> = {
  type: 'deletePortfolioSection',
  operation: 'delete',
  getTargets: ({ id }) => ({
    recordId: id,
    parentIds,
    // The server would refuse an earlier edit that moves an item into the deleted section.
    referencedIds: [getSubtreeId(ITEMS_RECORD_ID)],
  }),
  sendRequest: (api, { id, expectedValues }) =>
    api.DELETE('/portfolio/sections/{id}', { params: { path: { id } }, body: { expectedValues } }),
  getCacheUpdates: ({ id }) => [
    createCacheUpdate(PORTFOLIO_KEY, (portfolio) => ({
      ...portfolio,
      sections: removeRecord(portfolio.sections, id),
      itemSettings: portfolio.itemSettings.map((settings) =>
        settings.sectionId === id ? { ...settings, sectionId: null } : settings,
      ),
    })),
  ],
  describeRecord: ({ title }) => ({ type: 'portfolioSection', name: title }),
  describeEdit: ({ title }) => ({ title: t('portfolio.edits.deleteSection', { title }) }),
};

export const reorderPortfolioSections: MutationDefinition<{ ids: string[] }> = {
  type: 'reorderPortfolioSections',
  operation: 'update',
  getTargets: ({ ids }) => ({
    recordId: 'portfolio/sections/order',
    parentIds,
    referencedIds: ids,
  }),
  sendRequest: (api, body) => api.PUT('/portfolio/sections/order', { body }),
  getCacheUpdates: ({ ids }) => [createListUpdate((sections) => reorderRecords(sections, ids))],
  describeEdit: () => ({ title: t('portfolio.edits.reorderSections') }),
  mergePayloads: (_earlier, later) => later,
};

export const portfolioSectionMutations: MutationDefinition<unknown>[] = [
  createPortfolioSection,
  updatePortfolioSection,
  deletePortfolioSection,
  reorderPortfolioSections,
];
