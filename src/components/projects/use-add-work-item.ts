import { randomUUID } from 'expo-crypto';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { listCurrentProjects } from '@/queries/projects/projects';
import { createWorkItem } from '@/queries/projects/work-items.mutations';
import type { WorkItem } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { getNextOrder } from '@server/features/projects/projects.rules';
import type { QueuedFile } from '../picker/enqueue-picked-file';

/** The returned function appends `file` to a project, and resolves to null if it could not. */
export function useAddWorkItem(): (
  projectId: string,
  file: QueuedFile,
) => Promise<WorkItem | null> {
  const session = useSession();
  const enqueueMutation = useEnqueueMutation();

  return async (projectId, { name, durationSeconds, ...file }) => {
    // An import outlasts the screen, whose copy of the project is then out of date.
    const project = listCurrentProjects(session).find(({ id }) => id === projectId);
    if (!project) {
      await session.uploadQueue.discardUploads([file.fileKey]);
      return null;
    }
    const item = {
      ...file,
      id: randomUUID(),
      projectId,
      ownerId: project.ownerId,
      order: getNextOrder(project.items),
      caption: null,
      pageCount: null,
      thumbhash: null,
    };
    const isQueued = await enqueueMutation(createWorkItem, { item, projectTitle: project.title });
    return isQueued ? item : null;
  };
}
