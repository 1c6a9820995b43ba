// Checked by tsc and never run: each statement is a mistake that must not compile.
import { createCacheSeed, createCacheUpdate } from '@/offline/cache/cache-update';
import type { Dashboard } from '@/services/generated/api';
import { PROJECTS_KEY } from '../projects/projects-key';
import { createPageUpdate } from './page-updates';
import { useSavedQuery } from './use-saved-query';

// @ts-expect-error PROJECTS_KEY holds Project[].
createCacheUpdate<Dashboard>(PROJECTS_KEY, (dashboard) => dashboard);

// @ts-expect-error The result is not Project[].
createCacheUpdate(PROJECTS_KEY, (projects) => projects.map(({ id }) => ({ id })));

// @ts-expect-error The key has no data type.
createCacheUpdate(['projects'], (projects) => projects);

// @ts-expect-error initialData is not Project[].
createCacheSeed(PROJECTS_KEY, {});

// @ts-expect-error PROJECTS_KEY holds no pages.
createPageUpdate(PROJECTS_KEY, (page) => page);

export function useMismatchedQuery(): void {
  // @ts-expect-error queryFn does not return Project[].
  useSavedQuery({ queryKey: PROJECTS_KEY, queryFn: () => 'text' });
}
