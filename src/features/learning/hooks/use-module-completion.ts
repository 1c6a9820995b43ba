import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { ContentModule } from '@/services/generated/api';
import { setModuleCompletion } from '../queries/progress.mutations';

interface ModuleCompletionControls {
  isSheetOpen: boolean;
  closeSheet(): void;
  completeModule(): Promise<void>;
  undoCompletion(): Promise<void>;
}

export function useModuleCompletion(module: ContentModule): ModuleCompletionControls {
  const enqueueMutation = useEnqueueMutation();
  const [sheetModuleId, setSheetModuleId] = useState<string | null>(null);

  function saveCompletion(completedAt: string | null): Promise<boolean> {
    const { courseId, id: moduleId, title: moduleTitle } = module;
    return enqueueMutation(setModuleCompletion, { courseId, moduleId, moduleTitle, completedAt });
  }

  return {
    // A refusal reverts the completion, which closes its sheet.
    isSheetOpen: sheetModuleId === module.id && module.completedAt !== null,
    closeSheet: () => setSheetModuleId(null),
    async completeModule() {
      if (!(await saveCompletion(new Date().toISOString()))) return;
      void notificationAsync(NotificationFeedbackType.Success);
      setSheetModuleId(module.id);
    },
    async undoCompletion() {
      setSheetModuleId(null);
      await saveCompletion(null);
    },
  };
}
