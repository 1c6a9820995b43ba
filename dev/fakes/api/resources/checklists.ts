import type { SaveCheckboxStateRequest } from '@/services/generated/api';
import type { FakeDatabase } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';

function saveCheckboxState(
  { checkboxStates }: FakeDatabase,
  userId: string,
  documentId: string,
  { updatedAt = new Date().toISOString(), ...state }: SaveCheckboxStateRequest,
): void {
  const id = [userId, documentId, state.itemKey].join('/');
  checkboxStates.insertRow({ ...state, id, userId, documentId, updatedAt });
}

export const checklistRoutes = [
  defineRoute('GET /checkbox-states', ({ checkboxStates }, { user, query }) => {
    const rows = checkboxStates.listRows({ userId: user.id });
    return paginateItems(
      rows.map(({ id, userId, ...state }) => state),
      query,
    );
  }),

  defineRoute('PUT /materials/{id}/checkbox-state', (database, { user, params, body }) =>
    saveCheckboxState(database, user.id, params.id, body),
  ),

  defineRoute('PUT /milestones/{id}/checkbox-state', (database, { user, params, body }) =>
    saveCheckboxState(database, user.id, params.id, body),
  ),
];
