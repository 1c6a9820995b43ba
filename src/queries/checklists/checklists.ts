import { createQueryKey } from '@/offline/cache/query-key';
import type { CheckboxState } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { MAX_CHECKBOX_PAGE_SIZE } from '@server/features/checklists/checklists.rules';
import { fetchAllPages } from '../core/fetch-all-pages';
import type { SavedQueryOptions } from '../core/use-saved-query';

export const CHECKBOX_STATES_KEY = createQueryKey<CheckboxState[]>('checkbox-states');

export function getCheckboxStatesOptions({
  api,
  account,
}: Session): SavedQueryOptions<CheckboxState[]> {
  return {
    queryKey: CHECKBOX_STATES_KEY,
    queryFn: () =>
      fetchAllPages(({ cursor }) =>
        api.GET('/checkbox-states', {
          params: { query: { cursor, limit: MAX_CHECKBOX_PAGE_SIZE } },
        }),
      ),
    enabled: account?.role === 'student',
  };
}
