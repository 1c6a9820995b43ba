import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToast } from '@/hooks/use-toast';
import { createAnnouncement } from '@/queries/announcements/announcements.mutations';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useCourseContent } from '@/queries/courses/course-content';
import { useProfile } from '@/queries/profile/profile';

/** Without `enrollmentIds`, addresses the course. Resolves to false when it could not be queued. */
type SendAnnouncement = (body: string, enrollmentIds?: string[]) => Promise<boolean>;

/** Sends one announcement: a second call from the same form repeats its id. */
export function useSendAnnouncement(courseId: string): SendAnnouncement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const authorName = useProfile().data?.fullName ?? null;
  const course = useCourseContent(courseId).data?.course;
  const [id] = useState(() => randomUUID());

  return async (body, enrollmentIds) => {
    const isQueued = await enqueueMutation(createAnnouncement, {
      id,
      courseId,
      courseTitle: course?.title ?? '',
      authorName,
      body: body.trim(),
      enrollmentIds,
      isCourseWide: !enrollmentIds,
      version: 1,
      createdAt: new Date().toISOString(),
      recipientCount: enrollmentIds?.length ?? course?.seatsTaken ?? 0,
      seenCount: 0,
    });
    if (isQueued)
      showToast({ message: t(isOnline ? 'announcements.sent' : 'announcements.queued') });
    return isQueued;
  };
}
