import type { CourseDetail } from '@/services/generated/api';
import { signInUser, type ApiUser } from '../api-user';
import { createStaffUser } from '../processes/api-server';
import { DRAPING } from './courses/draping';
import { PATTERN_CUTTING } from './courses/pattern-cutting';
import { STAFF_LOGIN, TUTOR_LOGIN } from './logins';

const INVITEE_NAMES = {
  'amara@example.com': 'Amara Diallo',
  'jonas@example.com': 'Jonas Weber',
  'priya@example.com': 'Priya Nair',
};

/** Adds a second tutor, who does not manage staff, and unanswered invitations of both kinds. */
export async function seedPeople(
  { apiUrl, databaseUrl }: { apiUrl: string; databaseUrl: string },
  { api }: ApiUser,
  courses: CourseDetail[],
): Promise<void> {
  const { password } = STAFF_LOGIN;
  await createStaffUser(databaseUrl, TUTOR_LOGIN);
  const { user: tutor } = await signInUser(apiUrl, TUTOR_LOGIN);
  await api.PATCH('/staff/{id}', {
    params: { path: { id: tutor.id } },
    body: { canManageStaff: false, password },
  });
  await api.POST('/staff/invitations', { body: { email: 'hana@example.com', password } });

  for (const { id, title, discipline } of courses) {
    if (title === DRAPING.title || discipline === 'interior') {
      await api.PUT('/courses/{id}/tutors/{userId}', {
        params: { path: { id, userId: tutor.id } },
      });
    }
    if (title === PATTERN_CUTTING.title) {
      const body = { emails: Object.keys(INVITEE_NAMES), fullNames: INVITEE_NAMES };
      await api.POST('/courses/{id}/invitations', { params: { path: { id } }, body });
    }
  }
}
