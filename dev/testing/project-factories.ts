import { randomUUID } from 'node:crypto';
import { insertProject } from '../fakes/api/resources/projects';
import { formatProject, insertWorkItem } from '../fakes/api/resources/work-items';
import { createTestFile } from './factories';

/** Each of `items` is `{ caption?, kind?, bytes? }`, where `kind` is `image` or `pdf`. */
export function createTestProject(api, { owner, items = [], ...values }) {
  const { database } = api;
  const defaults = { id: randomUUID(), title: 'Linen capsule', discipline: 'fashion' };
  const project = insertProject(database, owner.id, { ...defaults, ...values });
  for (const { kind = 'image', bytes, ...item } of items) {
    const { fileKey } = createTestFile(api, { kind, bytes });
    database.files.updateRow(fileKey, { uploaderId: owner.id });
    insertWorkItem(database, project, { id: randomUUID(), fileKey, ...item });
  }
  return formatProject(database, project);
}
