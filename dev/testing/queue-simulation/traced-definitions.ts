import { getErrorCode } from '@/lib/app-error';
import { mutationDefinitions } from '@/providers/mutation-definitions';

/**
 * The app's definitions, for payloads that list in `editIds` the edits merged into them. Adds those
 * ids to `appliedIds` when the server accepts the request.
 */
export function createTracedDefinitions(appliedIds) {
  return mutationDefinitions.map((definition) => ({
    ...definition,
    async sendRequest(api, { editIds, ...payload }) {
      await definition.sendRequest(api, payload).catch((error) => {
        if (definition.operation !== 'delete' || getErrorCode(error) !== 'not_found') throw error;
      });
      editIds.forEach((id) => appliedIds.add(id));
    },
    mergePayloads(earlier, later) {
      const payload = definition.mergePayloads?.(earlier, later);
      return payload && { ...payload, editIds: [...earlier.editIds, ...later.editIds] };
    },
  }));
}
