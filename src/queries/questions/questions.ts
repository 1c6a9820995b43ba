import { sortBy } from 'es-toolkit/array/sortBy';
import { getErrorCode } from '@/lib/app-error';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import { createQueryKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { Question } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { getLastMessage, isQuestionOpen } from '@server/features/questions/questions.rules';
import { fetchAllPages } from '../core/fetch-all-pages';
import { useSavedQuery, type SavedQuery, type SavedQueryOptions } from '../core/use-saved-query';
import { useAccessibleRecords } from '../courses/use-accessible-records';

/** The prefix of every query that holds questions. */
export const QUESTIONS_KEY = createQueryKey<Question[]>('questions');
export const QUESTION_LIST_KEY = createQueryKey<Question[]>(...QUESTIONS_KEY, 'list');

export function getQuestionsOptions({ api }: Session): SavedQueryOptions<Question[]> {
  return {
    queryKey: QUESTION_LIST_KEY,
    queryFn: () => fetchAllPages((query) => api.GET('/questions', { params: { query } })),
  };
}

/** A student's own and shared questions, or those in a tutor's courses. Oldest first. */
export function useQuestions(): SavedQuery<Question[]> {
  return useAccessibleRecords(useSavedQuery(getQuestionsOptions(useSession())));
}

/** The longest wait first. */
export function useOpenQuestions(): SavedQuery<Question[]> {
  const query = useQuestions();
  const questions = query.data?.filter(isQuestionOpen);
  return {
    ...query,
    data: questions && sortBy(questions, [(question) => getLastMessage(question).createdAt]),
  };
}

/** Staff request them separately, because they can open a course that they do not tutor. */
export function useMaterialQuestions(id: string): SavedQuery<Question[]> {
  const { api, account } = useSession();
  const listQuery = useQuestions();
  const materialQuery = useSavedQuery({
    queryKey: createQueryKey<Question[]>(...QUESTIONS_KEY, 'material', id),
    queryFn: () =>
      fetchAllPages((query) =>
        api.GET('/materials/{id}/questions', { params: { path: { id }, query } }),
      ),
    enabled: account?.role === 'staff',
  });
  if (materialQuery.data) return materialQuery;
  return { ...listQuery, data: listQuery.data?.filter(({ materialId }) => materialId === id) };
}

/** `data` is null when the question is deleted or no longer readable. */
export function useQuestion(id: string): SavedQuery<Question | null> {
  const session = useSession();
  // A notification can be newer than the list.
  const listQuery = useAccessibleRecords(
    useSavedQuery({ ...getQuestionsOptions(session), refetchOnMount: 'always' }),
  );
  const question = listQuery.data?.find((candidate) => candidate.id === id);
  const unlistedQuery = useSavedQuery({
    queryKey: createQueryKey<Question[]>(...QUESTIONS_KEY, 'unlisted', id),
    queryFn: async () => [
      await readData(session.api.GET('/questions/{id}', { params: { path: { id } } })),
    ],
    enabled: !question && !listQuery.isFetching,
  });
  if (question) return { ...listQuery, data: question };
  const isUnavailable =
    getErrorCode(unlistedQuery.error) === 'not_found' || unlistedQuery.data?.length === 0;
  return {
    ...unlistedQuery,
    ...(isUnavailable ? { data: null, error: null } : { data: unlistedQuery.data?.[0] }),
  };
}

export function createQuestionUpdate(
  id: string,
  getChanges: (question: Question) => Partial<Question>,
): CacheUpdate {
  return createCacheUpdate(QUESTIONS_KEY, (questions) =>
    questions.map((saved) => (saved.id === id ? { ...saved, ...getChanges(saved) } : saved)),
  );
}
