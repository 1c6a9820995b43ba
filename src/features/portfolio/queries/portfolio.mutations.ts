import { t } from 'i18next';
import { createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import { PORTFOLIO_KEY } from '@/queries/portfolio/portfolio';
import type { Portfolio, UpdatePortfolioRequest } from '@/services/generated/api';

/** The parent of every portfolio edit. */
export const PORTFOLIO_RECORD_ID = 'portfolio';

// Each part is a record of its own: while the items wait for an upload, the other edits are sent.
export const DETAILS_RECORD_ID = 'portfolio/details';
export const ITEMS_RECORD_ID = 'portfolio/items';
export const VISIBILITY_RECORD_ID = 'portfolio/visibility';

function buildTargets(recordId: string, referencedIds: string[] = []): MutationTargets {
  return { recordId, parentIds: [PORTFOLIO_RECORD_ID], referencedIds };
}

function definePortfolioUpdate<Changes extends UpdatePortfolioRequest>(
  definition: Pick<MutationDefinition<Changes>, 'type' | 'getTargets' | 'describeEdit'>,
): MutationDefinition<Changes> {
  return {
    ...definition,
    operation: 'update',
    sendRequest: (api, body: UpdatePortfolioRequest) => api.PATCH('/portfolio', { body }),
    getCacheUpdates: (changes) => [
      createCacheUpdate(PORTFOLIO_KEY, (portfolio) => ({ ...portfolio, ...changes })),
    ],
    mergePayloads: (earlier, later) => ({ ...earlier, ...later }),
  };
}

export const updatePortfolioDetails = definePortfolioUpdate<{ title?: string; bio?: string }>({
  type: 'updatePortfolioDetails',
  getTargets: () => buildTargets(DETAILS_RECORD_ID),
  describeEdit: ({ title, bio }) => ({
    title: t('portfolio.edits.details'),
    text: [title, bio].filter(Boolean).join('\n'),
  }),
});

export const setPortfolioItems = definePortfolioUpdate<Pick<Portfolio, 'itemIds'>>({
  type: 'setPortfolioItems',
  getTargets: ({ itemIds }) => buildTargets(ITEMS_RECORD_ID, itemIds),
  describeEdit: () => ({ title: t('portfolio.edits.items') }),
});

export const setPortfolioVisibility = definePortfolioUpdate<Pick<Portfolio, 'visibility'>>({
  type: 'setPortfolioVisibility',
  // Sharing waits for earlier edits, or staff would see work that the student has already removed.
  getTargets: ({ visibility }) =>
    buildTargets(
      VISIBILITY_RECORD_ID,
      visibility === 'institute' ? [DETAILS_RECORD_ID, ITEMS_RECORD_ID] : [],
    ),
  describeEdit: ({ visibility }) => ({ title: t(`portfolio.edits.${visibility}`) }),
});

export const portfolioMutations: MutationDefinition<unknown>[] = [
  updatePortfolioDetails,
  setPortfolioItems,
  setPortfolioVisibility,
];
