import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/providers/session-context';
import { readData } from '@/services/api-client';
import type { Course, Discipline } from '@/services/generated/api';
import { matchesSearchQuery } from '@server/features/search/search.rules';
import { useIsRestored } from './use-is-restored';
import { usePendingEdits, type SavedQuery } from './use-saved-query';

/** Every query under this key holds `InfiniteData<CoursePage>`. */
export const CATALOGUE_KEY = ['catalogue'];

const PAGE_SIZE = 50;

export interface CourseFilter {
  discipline?: Discipline;
  searchText?: string;
}

interface CoursePagesQuery extends SavedQuery<Course[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  nextPageError: Error | null;
  fetchNextPage(): void;
}

export interface CatalogueQuery extends CoursePagesQuery {
  /** Tells an empty catalogue from a filter that matches nothing. */
  hasPublishedCourses: boolean;
}

/** Only the unfiltered list is saved. A filtered one is discarded when its filter changes. */
function useCoursePages({ discipline, searchText }: CourseFilter): CoursePagesQuery {
  const { api } = useSession();
  const isFiltered = Boolean(discipline ?? searchText);
  const queryKey = isFiltered ? [...CATALOGUE_KEY, { discipline, searchText }] : CATALOGUE_KEY;
  const isRestored = useIsRestored(CATALOGUE_KEY);
  const result = useInfiniteQuery({
    queryKey,
    queryFn({ pageParam: cursor }) {
      const query = { discipline, q: searchText, cursor, limit: PAGE_SIZE };
      return readData(api.GET('/courses', { params: { query } }));
    },
    enabled: isRestored,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...(isFiltered && { gcTime: 0, meta: { isMemoryOnly: true } }),
  });
  const { data, ...savedQuery } = usePendingEdits(queryKey, result);

  return {
    ...savedQuery,
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    hasNextPage: result.hasNextPage,
    isFetchingNextPage: result.isFetchingNextPage,
    nextPageError: result.isFetchNextPageError ? result.error : null,
    fetchNextPage() {
      if (result.hasNextPage && !result.isFetchingNextPage) void result.fetchNextPage();
    },
  };
}

/**
 * The published courses that match a filter. The saved pages are filtered on the phone, at once and
 * offline too. The server is searched only when it has pages that the phone has not loaded.
 */
export function useCatalogue({ discipline, searchText = '' }: CourseFilter): CatalogueQuery {
  const isOnline = useIsOnline();
  const savedPages = useCoursePages({});
  const isServerSearched = isOnline && savedPages.hasNextPage;
  const serverText = isServerSearched ? searchText.trim() : '';
  const debouncedText = useDebouncedValue(serverText);
  const matchingPages = useCoursePages(
    isServerSearched ? { discipline, searchText: debouncedText } : {},
  );

  const serverCourses = debouncedText === serverText ? matchingPages.data : undefined;
  const loadedCourses = serverCourses ?? savedPages.data;
  const courses = useMemo(
    () =>
      loadedCourses
        ?.filter((course) => !discipline || course.discipline === discipline)
        .filter((course) => matchesSearchQuery(course.title, searchText)),
    [loadedCourses, discipline, searchText],
  );

  // Until the server answers, no match among the saved pages does not mean no match.
  const isInconclusive = !serverCourses && courses?.length === 0;
  return {
    ...matchingPages,
    data: isInconclusive ? undefined : courses,
    hasPublishedCourses: Boolean(savedPages.data?.length),
  };
}
