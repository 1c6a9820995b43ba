import { useQueries } from '@tanstack/react-query';
import { useIsWifi } from '@/hooks/use-is-wifi';
import { getLocalFileOptions, getSavedFileOptions } from '@/queries/files/files';
import type { CourseContent } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { listPdfTextReferences } from '../pdf-text-references';

export interface PdfTexts {
  savedFileKeys: string[];
  /** PDFs whose text is not saved, and could not be fetched or waits for Wi-Fi. */
  missingCount: number;
  isLoading: boolean;
  fetchMissingTexts(): void;
}

export function usePdfTexts(contents: CourseContent[]): PdfTexts {
  const session = useSession();
  const references = listPdfTextReferences(contents);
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
      isLoading: results.some((result) => result.isPending),
    }),
  });
  return {
    ...state,
    fetchMissingTexts: () =>
      queries.forEach((query) => void session.cache.queryClient.prefetchQuery(query)),
  };
}
