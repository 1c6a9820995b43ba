import { useFilePicker, type FilePicker } from '@/components/picker/use-file-picker';
import { useAddWorkItem } from '@/components/projects/use-add-work-item';
import { describeErrorCode } from '@/lib/error-messages';
import type { Project } from '@/services/generated/api';
import { PROJECT_LIMITS } from '@server/features/projects/projects.rules';

/** Appends picked photos and PDFs to a project. */
export function useWorkPicker({ id: projectId, items }: Project): FilePicker {
  const addWorkItem = useAddWorkItem();
  return useFilePicker({
    target: `project/${projectId}`,
    purpose: 'work',
    kinds: ['image', 'pdf'],
    limit: {
      remainingCount: PROJECT_LIMITS.itemCount.max - items.length,
      message: describeErrorCode('project_full'),
    },
    onFile: (file) => addWorkItem(projectId, file),
  });
}
