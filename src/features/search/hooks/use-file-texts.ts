import { useQueries } from '@tanstack/react-query';
import { useIsWifi } from '@/hooks/use-is-wifi';
import { getLocalFileOptions, getSavedFileOptions } from '@/queries/files/files';
import type { CourseContent } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { listTextReferences } from '../text-references';

export interface FileTexts {
  savedFileKeys: string[];
  /** Files whose text is not saved, and could not be fetched or waits for Wi-Fi. */
  missingCount: number;
  hasMissingCaptions: boolean;
  isLoading: boolean;
  fetchMissingTexts(): void;
}

export function useFileTexts(contents: CourseContent[]): FileTexts {
  const session = useSession();
  const pdfReferences = listTextReferences(contents, 'pdf');
  const references = [...pdfReferences, ...listTextReferences(contents, 'video')];
  const isWifi = useIsWifi();
  const queries = references.map((reference) => getSavedFileOptions(session, reference));
  const state = useQueries({
    queries: isWifi
      ? queries
      : references.map((reference) => getLocalFileOptions(session, reference)),
    combine: (results) => ({
      savedFileKeys: references
        .filter((_, index) => results[index]?.isSuccess)
        .map(({ fileKey }) => fileKey),
      missingCount: results.filter((result) => result.isError).length,
      hasMissingCaptions: results.slice(pdfReferences.length).some((result) => result.isError),
      isLoading: results.some((result) => result.isPending),
    }),
  });
  return {
    ...state,
    fetchMissingTexts: () =>
      queries.forEach((query) => void session.cache.queryClient.prefetchQuery(query)),
  };
}
