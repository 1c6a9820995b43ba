import { createQueryKey, type PagedKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { Course, CoursePage, Discipline } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { matchesSearchQuery } from '@server/features/search/search.rules';
import { useFilteredPages } from '../core/use-filtered-pages';
import type { PagedQuery } from '../core/use-paged-query';

export const CATALOGUE_KEY: PagedKey<CoursePage> = createQueryKey('catalogue');

const PAGE_SIZE = 50;

export interface CourseFilter {
  discipline?: Discipline;
  searchText?: string;
}

export interface CatalogueQuery extends PagedQuery<Course> {
  /** Distinguishes an empty catalogue from a filter that matches nothing. */
  hasPublishedCourses: boolean;
}

/** The published courses that match a filter. */
export function useCatalogue({ discipline, searchText = '' }: CourseFilter): CatalogueQuery {
  const { api } = useSession();
  const pages = useFilteredPages<CoursePage, CourseFilter>({
    queryKey: CATALOGUE_KEY,
    filter: { discipline, searchText },
    fetchPage(cursor, filter = {}) {
      const query = {
        discipline: filter.discipline,
        q: filter.searchText,
        cursor,
        limit: PAGE_SIZE,
      };
      return readData(api.GET('/courses', { params: { query } }));
    },
    matchesFilter: (course) =>
      (!discipline || course.discipline === discipline) &&
      matchesSearchQuery(course.title, searchText),
  });
  return { ...pages, hasPublishedCourses: Boolean(pages.firstPage?.items.length) };
}
