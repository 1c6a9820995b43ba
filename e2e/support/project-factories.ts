import { readData } from '@/services/api-client';
import { seedProjects } from '@dev/seed/seed-projects';

/** The student's most recently changed project, as the server has it. */
export async function fetchLatestProject(student) {
  return (await readData(student.api.GET('/projects'))).items[0];
}

/** Each of `items` is `{ artwork, caption? }`, where `artwork` names a file in dev/seed/work. */
export async function createProject(student, values = {}) {
  await seedProjects(student, [{ title: 'Linen capsule', discipline: 'fashion', ...values }]);
  return fetchLatestProject(student);
}
