import { t } from 'i18next';
import { createCacheUpdate } from '@/offline/cache/cache-update';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getSubtreeId } from '@/offline/mutations/mutation-relations';
import { mergeChanges } from '@/queries/core/merge-changes';
import { PORTFOLIO_KEY } from '@/queries/portfolio/portfolio';
import type { Portfolio, UpdatePortfolioRequest } from '@/services/generated/api';

/** The parent of every portfolio edit. */
export const PORTFOLIO_RECORD_ID = 'portfolio';

// Each part is a record of its own: while the items wait for an upload, the other edits are sent.
export const DETAILS_RECORD_ID = 'portfolio/details';
export const ITEMS_RECORD_ID = 'portfolio/items';
export const VISIBILITY_RECORD_ID = 'portfolio/visibility';

export type DetailsChanges = { title?: string; bio?: string } & Partial<
  Pick<Portfolio, 'contactEmail' | 'contactPhone' | 'contactUrl'>
>;
export type DesignChanges = Partial<Pick<Portfolio, 'theme' | 'orientation' | 'coverItemId'>>;

const parentIds = [PORTFOLIO_RECORD_ID];

function definePortfolioUpdate<Changes extends UpdatePortfolioRequest>(
  definition: Pick<MutationDefinition<FieldEdit<Changes>>, 'type' | 'getTargets' | 'describeEdit'>,
): MutationDefinition<FieldEdit<Changes>> {
  return {
    ...definition,
    operation: 'update',
    sendRequest: (api, edit) =>
      api.PATCH('/portfolio', { body: buildPatchBody<UpdatePortfolioRequest>(edit) }),
    getCacheUpdates: ({ changes }) => [
      createCacheUpdate(PORTFOLIO_KEY, (portfolio) => ({ ...portfolio, ...changes })),
    ],
    describeRecord: () => ({ type: 'portfolio' }),
    mergePayloads: mergeChanges,
  };
}

export const updatePortfolioDetails = definePortfolioUpdate<DetailsChanges>({
  type: 'updatePortfolioDetails',
  getTargets: () => ({ recordId: DETAILS_RECORD_ID, parentIds }),
  describeEdit: ({ changes }) => ({
    title: t('portfolio.edits.details'),
    text: Object.values(changes).filter(Boolean).join('\n'),
  }),
});

export const updatePortfolioDesign = definePortfolioUpdate<DesignChanges>({
  type: 'updatePortfolioDesign',
  getTargets: () => ({ recordId: 'portfolio/design', parentIds }),
  describeEdit: () => ({ title: t('portfolio.edits.design') }),
});

/** Only stored format version 1 holds this edit. Its list does not say what was added or removed. */
export const setPortfolioItems = definePortfolioUpdate<Pick<Portfolio, 'itemIds'>>({
  type: 'setPortfolioItems',
  getTargets: ({ changes }) => ({
    recordId: ITEMS_RECORD_ID,
    parentIds,
    referencedIds: changes.itemIds,
  }),
  describeEdit: () => ({ title: t('portfolio.edits.items') }),
});

export const setPortfolioVisibility = definePortfolioUpdate<Pick<Portfolio, 'visibility'>>({
  type: 'setPortfolioVisibility',
  getTargets: ({ changes: { visibility } }) => ({
    recordId: VISIBILITY_RECORD_ID,
    parentIds,
    // Sharing waits for earlier edits, or staff would see work that the student has already removed.
    referencedIds:
      visibility === 'institute' ? [DETAILS_RECORD_ID, getSubtreeId(ITEMS_RECORD_ID)] : [],
  }),
  describeEdit: ({ changes }) => ({ title: t(`portfolio.edits.${changes.visibility}`) }),
});

export const portfolioMutations: MutationDefinition<unknown>[] = [
  updatePortfolioDetails,
  updatePortfolioDesign,
  setPortfolioItems,
  setPortfolioVisibility,
];
