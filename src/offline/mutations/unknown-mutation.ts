import { t } from 'i18next';
import type { MutationDefinition } from './mutation';

/** For a stored entry whose type has no definition. It fails and stays until it is discarded. */
export const unknownMutation: MutationDefinition<unknown> = {
  type: 'unknown',
  operation: 'update',
  getTargets: () => ({ recordId: 'unknown' }),
  sendRequest: () => Promise.reject(new Error('the stored mutation type has no definition')),
  getCacheUpdates: () => [],
  describeEdit: () => ({ title: t('sync.unknownEdit') }),
};
