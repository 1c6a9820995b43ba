import { t } from 'i18next';
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { getCurrentRecord } from '@/lib/app-error';
import { createCacheUpdate } from '@/offline/cache/cache-update';
import type { PersistedCache } from '@/offline/cache/persisted-cache';
import { readData } from '@/services/api-client';
import type {
  Dashboard,
  DashboardCourse,
  DashboardEnrollment,
  Enrollment,
} from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { CATALOGUE_KEY } from '../courses/catalogue';
import { getCourseDetailKey } from '../courses/courses';
import { DASHBOARD_KEY } from '../dashboard/dashboard';

/** `enrollment` is `applied` or `withdrawn`, so the course's milestones and position are removed. */
function applyEnrollment(
  dashboard: Dashboard,
  course: DashboardCourse,
  enrollment: Enrollment,
): Dashboard {
  const { enrollments, milestones, lastMaterialPosition: position } = dashboard;
  const isOtherCourse = ({ courseId }: { courseId: string }): boolean => courseId !== course.id;
  return {
    ...dashboard,
    enrollments: [...enrollments.filter(isOtherCourse), { ...enrollment, course, modules: [] }],
    milestones: milestones.filter(isOtherCourse),
    lastMaterialPosition: position && isOtherCourse(position) ? position : null,
  };
}

async function saveEnrollment(
  cache: PersistedCache,
  course: DashboardCourse,
  request: Promise<{ data?: Enrollment }>,
): Promise<void> {
  try {
    const enrollment = await readData(request);
    await cache.commitUpdates([
      createCacheUpdate(DASHBOARD_KEY, (dashboard) =>
        applyEnrollment(dashboard, course, enrollment),
      ),
    ]);
  } finally {
    // After a refusal or a lost response too, the saved status and seats may be out of date.
    for (const queryKey of [DASHBOARD_KEY, CATALOGUE_KEY, getCourseDetailKey(course.id)]) {
      void cache.queryClient.invalidateQueries({ queryKey });
    }
  }
}

export function useApplication(course: DashboardCourse): AsyncAction<[]> {
  const { api, cache } = useSession();
  const showToast = useToast();
  return useAsyncAction(async () => {
    const request = api.POST('/enrollments', { body: { courseId: course.id } });
    await saveEnrollment(cache, course, request);
    showToast({ message: t('catalogue.application.sent') });
  });
}

/** Withdraws only an enrollment that still has `status`. Otherwise it calls `onConflict` and shows why. */
export function useWithdrawal(
  { id, course, status }: DashboardEnrollment,
  onConflict: () => void,
): AsyncAction<[]> {
  const { api, cache } = useSession();
  const showToast = useToast();
  return useAsyncAction(async () => {
    const request = api.PATCH('/enrollments/{id}', {
      params: { path: { id } },
      body: { action: 'withdraw', expectedValues: { status } },
    });
    try {
      await saveEnrollment(cache, course, request);
    } catch (error) {
      const enrollment = getCurrentRecord(error) as Enrollment | undefined;
      if (!enrollment) throw error;
      const wasApproved = status === 'applied' && hasCourseAccess(enrollment.status);
      onConflict();
      showToast({
        message: t(wasApproved ? 'catalogue.withdrawal.approved' : 'catalogue.withdrawal.changed'),
      });
    }
  });
}
