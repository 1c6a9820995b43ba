import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useFilePicker, type FilePicker } from '@/components/picker/use-file-picker';
import { useAddWorkItem } from '@/components/projects/use-add-work-item';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { listCurrentProjects } from '@/queries/projects/projects';
import { createProject } from '@/queries/projects/projects.mutations';
import type { WorkItem } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { PROJECT_LIMITS } from '@server/features/projects/projects.rules';
import { SUBMISSION_LIMITS } from '@server/features/submissions/submissions.rules';
import type { MilestoneProps } from '../MilestoneLoader';

interface CourseWorkPickerOptions extends MilestoneProps {
  selectedCount: number;
  /** Receives the files if it belongs to the course and is not full. */
  preferredProjectId: string | undefined;
  onItem(item: WorkItem): void;
}

/** Adds picked photos and PDFs to the course's project, which it creates if there is none. */
export function useCourseWorkPicker({
  content: { course },
  milestone,
  selectedCount,
  preferredProjectId,
  onItem,
}: CourseWorkPickerOptions): FilePicker {
  const session = useSession();
  const enqueueMutation = useEnqueueMutation();
  const addWorkItem = useAddWorkItem();
  const maxItemCount = SUBMISSION_LIMITS.itemCount.max;

  async function resolveProjectId(): Promise<string> {
    const candidates = listCurrentProjects(session).filter(
      ({ courseId, items }) =>
        courseId === course.id && items.length < PROJECT_LIMITS.itemCount.max,
    );
    const project = candidates.find(({ id }) => id === preferredProjectId) ?? candidates[0];
    if (project) return project.id;
    const id = randomUUID();
    await enqueueMutation(createProject, {
      id,
      ownerId: session.account?.id ?? '',
      courseId: course.id,
      title: [...course.title].slice(0, PROJECT_LIMITS.title.max).join('').trim(),
      description: null,
      discipline: course.discipline,
      status: 'in_progress',
      updatedAt: new Date().toISOString(),
    });
    return id;
  }

  return useFilePicker({
    target: `new-submission/${milestone.id}`,
    purpose: 'work',
    kinds: ['image', 'pdf'],
    limit: {
      remainingCount: maxItemCount - selectedCount,
      message: t('submissions.form.limit', { count: maxItemCount }),
    },
    async onFile(file) {
      const item = await addWorkItem(await resolveProjectId(), file);
      if (item) onItem(item);
    },
  });
}
