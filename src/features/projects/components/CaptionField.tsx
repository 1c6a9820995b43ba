import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LimitedTextField } from '@/components/forms/LimitedTextField';
import { useAutosaveForm } from '@/hooks/use-autosave-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { setWorkItemCaption } from '@/queries/projects/work-items.mutations';
import type { WorkItem } from '@/services/generated/api';
import { WORK_ITEM_LIMITS } from '@server/features/projects/projects.rules';

interface CaptionFieldProps {
  item: WorkItem;
  projectTitle: string;
}

/** Saves the caption when typing pauses and when it unmounts. */
export function CaptionField({ item, projectTitle }: CaptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const { id, projectId } = item;
  const form = useAutosaveForm({
    savedValues: { caption: item.caption ?? '' },
    parseValues: ({ caption }) => ({ caption: caption.trim() || null }),
    enqueueEdit: ({ changes: { caption = null }, expectedValues }) =>
      enqueueMutation(setWorkItemCaption, {
        id,
        projectId,
        projectTitle,
        changes: { caption },
        expectedValues,
      }),
  });

  return (
    <LimitedTextField
      control={form.control}
      name="caption"
      label={t('projects.work.caption')}
      hint={t('projects.work.captionHint')}
      placeholder={t('projects.work.captionPlaceholder')}
      maxLength={WORK_ITEM_LIMITS.caption.max}
      multiline
      autoFocus
    />
  );
}
