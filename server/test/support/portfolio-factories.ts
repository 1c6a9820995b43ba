import { createTestFile } from './file-factories.ts';
import { createTestProject, createTestWorkItem } from './project-factories.ts';
import { createTestStudent } from './user-factories.ts';

/** Each of `items` has an optional `caption` and the values of `createTestFile`. */
export async function createStudentWithItems(server, items, profile = {}) {
  const student = await createTestStudent(server, profile);
  const project = await createTestProject(server, { owner: student });
  const itemIds = [];
  for (const { caption, ...fileValues } of items) {
    const file = await createTestFile(server, { uploaderId: student.id, ...fileValues });
    itemIds.push((await createTestWorkItem(server, { project, fileKey: file.key, caption })).id);
  }
  return { ...student, project, itemIds };
}

/** Returns the owner. */
export async function createTestPortfolio(server, { items = [{}], profile, ...fields }) {
  const student = await createStudentWithItems(server, items, profile);
  await student.client
    .patch('/portfolio')
    .send({ itemIds: student.itemIds, ...fields })
    .expect(200);
  return student;
}
