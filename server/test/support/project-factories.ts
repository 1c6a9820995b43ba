import { projects, workItems } from '../../src/db/schema/projects.ts';
import { createTestFile } from './file-factories.ts';

export async function createTestProject(server, { owner, ...values }) {
  const [project] = await server.database
    .insert(projects)
    .values({ ownerId: owner.id, title: 'Linen capsule', discipline: 'fashion', ...values })
    .returning();
  return project;
}

/** Without a `fileKey`, the item gets a file of `createTestFile`. */
export async function createTestWorkItem(server, { project, fileKey, ...values }) {
  const { id: projectId, ownerId } = project;
  fileKey ??= (await createTestFile(server, { uploaderId: ownerId })).key;
  const [item] = await server.database
    .insert(workItems)
    .values({ projectId, ownerId, fileKey, order: 0, ...values })
    .returning();
  return item;
}
