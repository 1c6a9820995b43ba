import { randomUUID } from 'expo-crypto';
import type { QueuedFile } from '@/components/picker/enqueue-picked-file';
import { useFilePicker, type FilePicker } from '@/components/picker/use-file-picker';
import { describeErrorCode } from '@/lib/error-messages';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { findCurrentProject } from '@/queries/projects/projects';
import { createWorkItem } from '@/queries/projects/work-items.mutations';
import type { Project } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { getNextOrder, PROJECT_LIMITS } from '@server/features/projects/projects.rules';

/** Appends picked photos and PDFs to a project. */
export function useWorkPicker({ id: projectId, ownerId, items }: Project): FilePicker {
  const session = useSession();
  const enqueueMutation = useEnqueueMutation();

  async function addFile({ name, durationSeconds, ...file }: QueuedFile): Promise<unknown> {
    // An import outlasts the screen, whose copy of the project is then out of date.
    const project = findCurrentProject(session, projectId);
    if (!project) return session.uploadQueue.discardUploads([file.fileKey]);

    const item = {
      ...file,
      id: randomUUID(),
      projectId,
      ownerId,
      order: getNextOrder(project.items),
      caption: null,
      pageCount: null,
      thumbhash: null,
    };
    return enqueueMutation(createWorkItem, { item, projectTitle: project.title });
  }

  return useFilePicker({
    target: `project/${projectId}`,
    purpose: 'work',
    kinds: ['image', 'pdf'],
    limit: {
      remainingCount: PROJECT_LIMITS.itemCount.max - items.length,
      message: describeErrorCode('project_full'),
    },
    onFile: addFile,
  });
}
