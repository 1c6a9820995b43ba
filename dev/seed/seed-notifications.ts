import { readData } from '@/services/api-client';
import type { CourseContent, CourseDetail } from '@/services/generated/api';
import type { ApiUser } from '../api-user';
import { DRAPING } from './courses/draping';
import { PATTERN_CUTTING } from './courses/pattern-cutting';
import { TEXTILES } from './courses/textiles';

interface NotificationContext {
  staff: ApiUser;
  student: ApiUser;
  courses: CourseDetail[];
}

const ADDED_LINKS = [
  {
    moduleTitle: 'Block printing',
    title: 'Ajrak printing',
    url: 'https://en.wikipedia.org/wiki/Ajrak',
  },
  {
    moduleTitle: 'Stitch and texture',
    title: 'Sashiko',
    url: 'https://en.wikipedia.org/wiki/Sashiko',
  },
];

function getByTitle<Item extends { title: string }>(items: Item[], title: string): Item {
  const item = items.find((candidate) => candidate.title === title);
  if (!item) throw new Error(`items has no element with title "${title}"`);
  return item;
}

function fetchContent(
  { staff, courses }: NotificationContext,
  title: string,
): Promise<CourseContent> {
  const { id } = getByTitle(courses, title);
  return readData(staff.api.GET('/courses/{id}/content', { params: { path: { id } } }));
}

async function extendLesson(
  { api }: ApiUser,
  { modules }: CourseContent,
  title: string,
  paragraph: string,
): Promise<void> {
  const { id, body } = getByTitle(
    modules.flatMap(({ materials }) => materials),
    title,
  );
  await api.PATCH('/materials/{id}', {
    params: { path: { id } },
    body: { body: `${body}\n\n${paragraph}` },
  });
}

async function changeCourses(context: NotificationContext): Promise<void> {
  const { staff } = context;
  const textiles = await fetchContent(context, TEXTILES.title);
  await extendLesson(
    staff,
    textiles,
    'Depth of shade',
    'Judge a shade only once the cloth is dry.',
  );
  for (const { moduleTitle, ...link } of ADDED_LINKS) {
    const { id } = getByTitle(textiles.modules, moduleTitle);
    await staff.api.POST('/modules/{id}/materials', {
      params: { path: { id } },
      body: { type: 'link', ...link },
    });
  }

  const draping = await fetchContent(context, DRAPING.title);
  await extendLesson(
    staff,
    draping,
    'Marking and truing',
    'Photograph the drape before you unpin it.',
  );
  const { id } = getByTitle(draping.milestones, 'Final garment');
  await staff.api.PATCH('/milestones/{id}', { params: { path: { id } }, body: { dueDay: 5 } });
}

/** Corrects a grade, adds remarks, and withdraws an application that the student then repeats. */
async function changeStudentRecords({ staff, student }: NotificationContext): Promise<void> {
  const dashboard = await readData(student.api.GET('/dashboard'));
  const enrollments = dashboard.enrollments.map((item) => ({ ...item, title: item.course.title }));
  const grades = dashboard.grades.map(({ id, label }) => ({ id, title: label }));

  const record = await readData(
    staff.api.POST('/enrollments/{id}/grades', {
      params: { path: { id: getByTitle(enrollments, TEXTILES.title).id } },
      body: { label: 'Dye journal', grade: 'C' },
    }),
  );
  await staff.api.PATCH('/grades/{id}', {
    params: { path: { id: record.id } },
    body: { grade: 'B' },
  });
  await staff.api.PATCH('/grades/{id}', {
    params: { path: { id: getByTitle(grades, 'Technical flats').id } },
    body: { remarks: 'Accurate and easy to read. Show the topstitching next time.' },
  });

  const { id, courseId } = getByTitle(enrollments, PATTERN_CUTTING.title);
  await staff.api.PATCH('/enrollments/{id}', {
    params: { path: { id } },
    body: { action: 'withdraw' },
  });
  await student.api.POST('/enrollments', { body: { courseId } });
}

/** Makes the changes whose notifications the other demo data does not cause. */
export async function seedNotifications(context: NotificationContext): Promise<void> {
  await changeStudentRecords(context);
  await changeCourses(context);
}
