import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { MutationDefinition, QueuedMutation } from '@/offline/mutations/mutation';
import { isPermanentlyRefused } from '@/offline/mutations/refused-mutation';
import { isRefusedUpload } from '@/offline/uploads/upload';
import type { Project, WorkItem } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { createWorkItem, replaceWorkItemFile } from './work-items.mutations';

/** The queued edits that the server will never accept, because of a file or of the request. */
export function listRefusedEdits({ mutationQueue, uploadQueue }: Session): QueuedMutation[] {
  const uploads = uploadQueue.store.getState();
  return Object.values(mutationQueue.store.getState()).filter(
    (edit) =>
      isPermanentlyRefused(edit) ||
      edit.fileKeys.some((fileKey) => isRefusedUpload(uploads[fileKey])),
  );
}

/** Other changes to the queues cause no render. */
export function useRefusedEdits(): QueuedMutation[] {
  const session = useSession();
  const selectEdits = useShallow(() => listRefusedEdits(session));
  useStore(session.uploadQueue.store, selectEdits);
  return useStore(session.mutationQueue.store, selectEdits);
}

function listPayloads<Payload>(
  edits: QueuedMutation[],
  { type }: MutationDefinition<Payload>,
): Payload[] {
  return edits.filter((edit) => edit.type === type).map(({ payload }) => payload as Payload);
}

/** Removes each refused item, and restores the previous file of each refused replacement. */
export function omitRefusedFiles(projects: Project[], refusedEdits: QueuedMutation[]): Project[] {
  if (refusedEdits.length === 0) return projects;
  const refusedIds = listPayloads(refusedEdits, createWorkItem).map(({ item }) => item.id);
  const replacements = listPayloads(refusedEdits, replaceWorkItemFile);
  return projects.map((project) => ({
    ...project,
    items: project.items
      .filter(({ id }) => !refusedIds.includes(id))
      .map((item) => ({
        ...item,
        ...replacements.find(({ file }) => file.fileKey === item.fileKey)?.previousFile,
      })),
  }));
}

/** The items that `useProjects` omits from a project. They stay queued until they are removed. */
export function useRefusedItems(projectId: string): WorkItem[] {
  return listPayloads(useRefusedEdits(), createWorkItem)
    .map(({ item }) => item)
    .filter((item) => item.projectId === projectId);
}
