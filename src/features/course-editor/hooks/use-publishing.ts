import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import { sendCourseEdits } from '@/queries/courses/send-course-edits';
import { useSession } from '@/session/session-context';
import { setCoursePublished } from '../queries/courses.commands';

export interface Publishing extends AsyncAction<[published: boolean]> {
  /** Whether a failed edit of the course stopped the last attempt and is still queued. */
  isBlocked: boolean;
  /** The title of the form whose draft stopped the last attempt, while it has that draft. */
  blockingDraftTitle: string | undefined;
}

/** Publishing waits for the course's queued edits, so that students never see it half-built. */
export function usePublishing(id: string, unsavedTitle: string | undefined): Publishing {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const hasFailedEdit = useSyncStatus(id) === 'failed';
  const [wasBlocked, setWasBlocked] = useState(false);

  const action = useAsyncAction(async (published: boolean) => {
    const isBlocked =
      published && (unsavedTitle !== undefined || !(await sendCourseEdits(session, id)));
    setWasBlocked(isBlocked);
    if (isBlocked) return;

    await setCoursePublished(session, id, published);
    if (published) showToast({ message: t('staff.publishing.done') });
  });

  return {
    ...action,
    isBlocked: wasBlocked && hasFailedEdit,
    blockingDraftTitle: wasBlocked ? unsavedTitle : undefined,
  };
}
