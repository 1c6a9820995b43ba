import { t } from 'i18next';
import { AppError } from '@/lib/app-error';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { mergeChanges } from '@/queries/core/merge-changes';
import { removeRecord } from '@/queries/core/record-lists';
import { PORTFOLIO_KEY } from '@/queries/portfolio/portfolio';
import { applyOrder } from '@server/features/ordering/ordering.rules';
import { getItemSettings, type ItemSettings } from '@server/features/portfolio/portfolio.rules';
import { ITEMS_RECORD_ID, PORTFOLIO_RECORD_ID } from './portfolio.mutations';

export type ItemChanges = Partial<Omit<ItemSettings, 'id'>>;

interface ItemEdit extends FieldEdit<ItemChanges> {
  itemId: string;
  /** The title of `changes.sectionId`. */
  sectionTitle?: string;
}

const parentIds = [PORTFOLIO_RECORD_ID, ITEMS_RECORD_ID];

/** Each entry of the list is a record of its own, so that its removal waits for no other entry. */
function getEntryId(itemId: string): string {
  return `${ITEMS_RECORD_ID}/${itemId}`;
}

function createListUpdates(updateIds: (itemIds: string[]) => string[]): CacheUpdate[] {
  return [
    createCacheUpdate(PORTFOLIO_KEY, (portfolio) => {
      const itemIds = updateIds(portfolio.itemIds);
      const itemSettings = portfolio.itemSettings.filter(({ id }) => itemIds.includes(id));
      return { ...portfolio, itemIds, itemSettings };
    }),
  ];
}

/** True when the item has left the portfolio or its file was refused, but not for a deleted section. */
function isItemMissing(error: unknown): boolean {
  return error instanceof AppError && error.code === 'not_found' && !error.fieldErrors.sectionId;
}

export const addPortfolioItem: MutationDefinition<{ itemId: string }> = {
  type: 'addPortfolioItem',
  operation: 'create',
  isRevertedOnFailure: true,
  getTargets: ({ itemId }) => ({
    recordId: getEntryId(itemId),
    parentIds,
    referencedIds: [itemId],
  }),
  sendRequest: (api, { itemId }) => api.POST('/portfolio/items', { body: { itemIds: [itemId] } }),
  getCacheUpdates: ({ itemId }) => createListUpdates((ids) => [...new Set([...ids, itemId])]),
  describeEdit: () => ({ title: t('portfolio.edits.addItem') }),
  // Selecting an item again replaces its refused addition.
  mergePayloads: (_earlier, later) => later,
};

export const removePortfolioItem: MutationDefinition<{ itemId: string }> = {
  type: 'removePortfolioItem',
  operation: 'delete',
  getTargets: ({ itemId }) => ({ recordId: getEntryId(itemId), parentIds }),
  sendRequest: (api, { itemId: id }) =>
    api.DELETE('/portfolio/items/{id}', { params: { path: { id } } }),
  getCacheUpdates: ({ itemId }) => createListUpdates((ids) => ids.filter((id) => id !== itemId)),
  describeEdit: () => ({ title: t('portfolio.edits.removeItem') }),
};

export const updatePortfolioItem: MutationDefinition<ItemEdit> = {
  type: 'updatePortfolioItem',
  operation: 'update',
  isRevertedOnFailure: true,
  getTargets: ({ itemId, changes: { sectionId } }) => ({
    recordId: getEntryId(itemId),
    parentIds,
    referencedIds: sectionId ? [sectionId] : [],
  }),
  sendRequest: (api, { itemId: id, ...edit }) =>
    api
      .PATCH('/portfolio/items/{id}', { params: { path: { id } }, body: buildPatchBody(edit) })
      .catch((error: unknown) => {
        if (!isItemMissing(error)) throw error;
      }),
  getCacheUpdates: ({ itemId, changes }) => [
    createCacheUpdate(PORTFOLIO_KEY, (portfolio) => ({
      ...portfolio,
      itemSettings: [
        ...removeRecord(portfolio.itemSettings, itemId),
        { ...getItemSettings(portfolio, itemId), ...changes },
      ],
    })),
  ],
  describeRecord: () => ({ type: 'workItem' }),
  describeEdit: ({ sectionTitle: title }) => ({
    title: title ? t('portfolio.edits.moveItem', { title }) : t('portfolio.edits.updateItem'),
  }),
  // A move to a deleted section is refused, so no other setting is merged into a move.
  mergePayloads: (earlier, later) =>
    'sectionId' in earlier.changes === 'sectionId' in later.changes
      ? mergeChanges(earlier, later)
      : null,
};

export const reorderPortfolioItems: MutationDefinition<{ itemIds: string[] }> = {
  type: 'reorderPortfolioItems',
  operation: 'update',
  getTargets: ({ itemIds }) => ({
    recordId: `${ITEMS_RECORD_ID}/order`,
    parentIds,
    referencedIds: itemIds.map(getEntryId),
  }),
  sendRequest: (api, { itemIds: ids }) => api.PUT('/portfolio/items/order', { body: { ids } }),
  getCacheUpdates: ({ itemIds }) => createListUpdates((ids) => applyOrder(ids, itemIds)),
  describeEdit: () => ({ title: t('portfolio.edits.reorder') }),
  mergePayloads: (_earlier, later) => later,
};

export const portfolioItemMutations: MutationDefinition<unknown>[] = [
  addPortfolioItem,
  removePortfolioItem,
  reorderPortfolioItems,
  updatePortfolioItem,
];
