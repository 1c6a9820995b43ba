import { subHours } from 'date-fns/subHours';
import { createNoteAnchor } from '@/domain/note-anchor';
import { readData } from '@/services/api-client';
import type { CourseDetail } from '@/services/generated/api';
import type { ApiUser } from '../api-user';
import { DRAPING } from './courses/draping';
import { ANNOUNCEMENTS, QUESTIONS } from './messages';

interface MessageContext {
  staff: ApiUser;
  courseId: string;
  getStudent(firstName: string): ApiUser;
}

function buildTimestamp(ageHours: number): string {
  return subHours(new Date(), ageHours).toISOString();
}

async function seedQuestions({ staff, courseId, getStudent }: MessageContext): Promise<void> {
  const { modules } = await readData(
    staff.api.GET('/courses/{id}/content', { params: { path: { id: courseId } } }),
  );
  const materials = modules.flatMap((module) => module.materials);

  for (const { firstName, position, ageHours, reply, isShared, ...fields } of QUESTIONS) {
    const material = materials.find(({ title }) => title === fields.materialTitle);
    if (!material) throw new Error(`course has no material with title "${fields.materialTitle}"`);
    const anchor = createNoteAnchor(material.type, position);
    const { id } = await readData(
      getStudent(firstName).api.POST('/materials/{id}/questions', {
        params: { path: { id: material.id } },
        body: { ...fields, ...anchor, courseId, createdAt: buildTimestamp(ageHours) },
      }),
    );
    if (!reply) continue;
    const params = { path: { id } };
    await staff.api.POST('/questions/{id}/comments', {
      params,
      body: { body: reply, createdAt: buildTimestamp(ageHours - 18) },
    });
    if (isShared) await staff.api.PATCH('/questions/{id}', { params, body: { isShared } });
  }
}

async function seedAnnouncements({ staff, courseId, getStudent }: MessageContext): Promise<void> {
  for (const { body, ageHours, recipientName, readerNames } of ANNOUNCEMENTS) {
    const dashboard = recipientName
      ? await readData(getStudent(recipientName).api.GET('/dashboard'))
      : undefined;
    const enrollmentIds = dashboard?.enrollments
      .filter((enrollment) => enrollment.courseId === courseId)
      .map(({ id }) => id);
    const { id } = await readData(
      staff.api.POST('/courses/{id}/announcements', {
        params: { path: { id: courseId } },
        body: { body, enrollmentIds, createdAt: buildTimestamp(ageHours) },
      }),
    );
    for (const { api } of readerNames.map(getStudent)) {
      const { items } = await readData(api.GET('/notifications'));
      const ids = items.filter(({ subjectId }) => subjectId === id).map((item) => item.id);
      await api.POST('/notifications/read', { body: { ids } });
    }
  }
}

/** Gives the draping course its announcements and questions. */
export async function seedMessages(
  staff: ApiUser,
  students: ApiUser[],
  courses: CourseDetail[],
): Promise<void> {
  const course = courses.find(({ title }) => title === DRAPING.title);
  if (!course) throw new Error(`courses has no course with title "${DRAPING.title}"`);

  function getStudent(firstName: string): ApiUser {
    const student = students.find(({ user }) => user.fullName.startsWith(firstName));
    if (!student) throw new Error(`students has no user with first name "${firstName}"`);
    return student;
  }

  await seedQuestions({ staff, courseId: course.id, getStudent });
  await seedAnnouncements({ staff, courseId: course.id, getStudent });
}
