import { createCacheUpdate } from '@/offline/cache/cache-update';

// A small data model with every kind of dependency: projects own items, items attach files, and the
// portfolio refers to items. `version` numbers the edits, and represents the text that they set.

export const STATE_KEY = ['state'];
export const EMPTY_STATE = { records: [], portfolioIds: [] };

function changeRecords(records, { type, id, projectId, fileKey, version }) {
  if (type === 'delete')
    return records.filter((record) => record.id !== id && record.projectId !== id);
  if (type === 'update') {
    const changes = fileKey ? { version, fileKey } : { version };
    return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
  }
  const isNew = type === 'create' && !records.some((record) => record.id === id);
  return isNew ? [...records, { id, projectId, fileKey, version }] : records;
}

function applyEdit(state, edit) {
  const records = changeRecords(state.records, edit);
  const portfolioIds = (edit.itemIds ?? state.portfolioIds).filter((id) =>
    records.some((record) => record.id === id),
  );
  return { records, portfolioIds };
}

function defineEdit(type, operation) {
  return {
    type,
    operation,
    getTargets: ({ id, projectId, fileKey, itemIds }) => ({
      recordId: id,
      parentIds: projectId ? [projectId] : [],
      referencedIds: itemIds,
      fileKeys: fileKey ? [fileKey] : [],
    }),
    sendRequest: (api, edit) => api.POST('/edits', { body: edit }),
    getCacheUpdates: (edit) => [createCacheUpdate(STATE_KEY, (state) => applyEdit(state, edit))],
    describeEdit: ({ id, text }) => ({ title: `${type} ${id}`, text }),
    ...(operation === 'update' && {
      mergePayloads: (earlier, later) => ({ ...earlier, ...later }),
    }),
  };
}

export const EDIT_DEFINITIONS = {
  create: defineEdit('create', 'create'),
  update: defineEdit('update', 'update'),
  delete: defineEdit('delete', 'delete'),
  select: defineEdit('select', 'update'),
};

export function enqueueEdit({ mutationQueue }, edit) {
  return mutationQueue.enqueueMutation(EDIT_DEFINITIONS[edit.type], edit);
}
