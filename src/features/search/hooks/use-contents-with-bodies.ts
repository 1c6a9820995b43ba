import { useIsFetching } from '@tanstack/react-query';
import { useCallback } from 'react';
import { attachSavedBodies } from '@/offline/lessons/lesson-bodies';
import { LESSON_PREFETCH_KEY } from '@/queries/courses/use-lesson-prefetch';
import type { CourseContent } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useTaskResult } from './use-task-result';

interface ContentsWithBodies {
  contents: CourseContent[];
  /** False while lessons are being saved. */
  isComplete: boolean;
}

/** `contents` with their saved lesson bodies, which are read again when a prefetch ends. */
export function useContentsWithBodies(contents: CourseContent[]): ContentsWithBodies | undefined {
  const session = useSession();
  const isComplete = useIsFetching({ queryKey: LESSON_PREFETCH_KEY }) === 0;
  return useTaskResult(
    useCallback(
      async () => ({
        contents: await Promise.all(contents.map((content) => attachSavedBodies(session, content))),
        isComplete,
      }),
      [session, contents, isComplete],
    ),
  );
}
