import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useAccountNameSync } from '@/features/auth/hooks/use-account-name-sync';
import { useSessionRevocation } from '@/features/auth/hooks/use-session-revocation';
import { useSignInRecovery } from '@/features/auth/hooks/use-sign-in-recovery';
import { useDownloadSync } from '@/features/downloads/hooks/use-download-sync';
import { useCoursePrefetch } from '@/features/learning/hooks/use-course-prefetch';
import { useNotePrefetch } from '@/features/learning/hooks/use-note-prefetch';
import { usePortfolioPrefetch } from '@/features/portfolio/hooks/use-portfolio-prefetch';
import { useProjectSync } from '@/features/projects/hooks/use-project-sync';
import { useReminderSync } from '@/features/schedule/hooks/use-reminder-sync';
import { useSearchPrefetch } from '@/features/search/hooks/use-search-prefetch';
import { useSubmissionPrefetch } from '@/features/submissions/use-submission-prefetch';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsLoadingCourses } from '@/queries/courses/course-content';
import { useLessonPrefetch } from '@/queries/courses/use-lesson-prefetch';
import { useSavedFileCleanup } from '@/queries/files/use-saved-file-cleanup';
import { useSession } from '@/session/session-context';
import { fileHolders } from './file-holders';
import { MessageSync } from './MessageSync';
import { TransferKeepAwake } from './TransferKeepAwake';

function PersonalDataSync(): null {
  useNotePrefetch();
  useProjectSync();
  usePortfolioPrefetch();
  useSubmissionPrefetch();
  useSavedFileCleanup(fileHolders);
  return null;
}

function StudentSync(): ReactElement | null {
  useCoursePrefetch();
  useReminderSync();
  useSearchPrefetch();
  const isLoadingCourses = useIsLoadingCourses();
  // Never reset: mounting `PersonalDataSync` refetches a failed dashboard, which would unmount it.
  const [hasLoadedCourses, setHasLoadedCourses] = useState(false);
  if (!isLoadingCourses && !hasLoadedCourses) setHasLoadedCourses(true);
  // On a slow connection, notes and projects would take most of an outline's bandwidth.
  return hasLoadedCourses ? <PersonalDataSync /> : null;
}

/** Refreshes data on reconnection and on return to the foreground, whichever screen is open. */
export function BackgroundSync(): ReactElement {
  const { account, mutationQueue } = useSession();
  const isOnline = useIsOnline();

  useDownloadSync();
  useLessonPrefetch();
  useSignInRecovery();
  useSessionRevocation();
  useAccountNameSync();
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') mutationQueue.flushMutations();
    });
    return () => subscription.remove();
  }, [mutationQueue]);

  return (
    <>
      <TransferKeepAwake />
      {account && <MessageSync />}
      {account?.role === 'student' && <StudentSync />}
    </>
  );
}
