import { buildProjectRow } from '../fakes/api/resources/projects';
import { formatProject } from '../fakes/api/resources/work-items';
import { createTestFile } from './factories';

/** Each of `items` is `{ caption?, kind?, bytes? }`, where `kind` is `image` or `pdf`. */
export function createTestProject(api, { owner, items = [], ...values }) {
  const { database } = api;
  const defaults = { title: 'Linen capsule', discipline: 'fashion' };
  const project = database.projects.insertRow(
    buildProjectRow(owner.id, { ...defaults, ...values }),
  );
  const itemDefaults = { projectId: project.id, ownerId: owner.id, caption: null };
  items.forEach(({ kind = 'image', bytes, ...item }, order) => {
    const { fileKey } = createTestFile(api, { kind, bytes });
    database.workItems.insertRow({ ...itemDefaults, fileKey, order, ...item });
  });
  return formatProject(database, project);
}
