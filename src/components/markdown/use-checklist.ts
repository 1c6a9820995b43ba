import { selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { useIsStudent } from '@/hooks/use-role';
import { getCheckboxStatesOptions } from '@/queries/checklists/checklists';
import {
  saveCheckboxState,
  type ChecklistDocument,
} from '@/queries/checklists/checklists.mutations';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useSavedQuery } from '@/queries/core/use-saved-query';
import { useSession } from '@/session/session-context';
import { listCheckboxKeys } from './checkbox-keys';
import type { Block, Checkbox } from './markdown-blocks';

export interface Checklist {
  isChecked(checkbox: Checkbox): boolean;
  toggleCheckbox(checkbox: Checkbox): void;
}

/** The student's own state of the checkboxes in `blocks`. Undefined for staff. */
export function useChecklist(
  { id, resource, courseId, title }: ChecklistDocument,
  blocks: Block[],
): Checklist | undefined {
  const isStudent = useIsStudent();
  const enqueueMutation = useEnqueueMutation();
  const states = useSavedQuery(getCheckboxStatesOptions(useSession())).data;
  const itemKeys = useMemo(() => listCheckboxKeys(blocks), [blocks]);

  return useMemo(() => {
    if (!isStudent || itemKeys.length === 0) return undefined;
    const documentStates = (states ?? []).filter(({ documentId }) => documentId === id);
    const statesByKey = new Map(documentStates.map((state) => [state.itemKey, state]));
    const getItemKey = ({ index }: Checkbox): string => itemKeys[index] ?? '';
    const isChecked = (checkbox: Checkbox): boolean =>
      statesByKey.get(getItemKey(checkbox))?.isChecked ?? checkbox.isChecked;

    function toggleCheckbox(checkbox: Checkbox): void {
      const itemKey = getItemKey(checkbox);
      const savedState = statesByKey.get(itemKey);
      // A phone whose clock is behind must still replace the state that it shows.
      const updatedAtMs = Math.max(Date.now(), savedState ? Date.parse(savedState.updatedAt) : 0);
      const updatedAt = new Date(updatedAtMs).toISOString();
      const state = { documentId: id, itemKey, isChecked: !isChecked(checkbox), updatedAt };
      void selectionAsync();
      void enqueueMutation(saveCheckboxState, { resource, courseId, title, state });
    }
    return { isChecked, toggleCheckbox };
  }, [isStudent, itemKeys, states, enqueueMutation, id, resource, courseId, title]);
}
