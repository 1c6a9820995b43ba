import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LimitedTextField } from '@/components/forms/LimitedTextField';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useAutosaveForm } from '@/hooks/use-autosave-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { setWorkItemCaption } from '@/queries/projects/work-items.mutations';
import type { WorkItem } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { WORK_ITEM_LIMITS } from '@server/features/projects/projects.rules';

interface CaptionProps {
  item: WorkItem;
  projectTitle: string;
}

function CaptionField({ item, projectTitle }: CaptionProps): ReactElement {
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

/** Shows an item's caption, and opens a sheet that saves it as the student types. */
export function CaptionButton(props: CaptionProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { caption } = props.item;
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <SpringPressable
        accessibilityHint={t('projects.work.editCaption')}
        onPress={() => setIsOpen(true)}
        surfaceClassName="min-h-11 flex-row items-center justify-center gap-2 rounded-[22px] bg-muted px-4 py-2"
      >
        <Text
          variant="control"
          color={caption ? 'foreground' : 'muted-foreground'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
          className="shrink"
        >
          {caption ?? t('projects.work.addCaption')}
        </Text>
        <Icon icon={Pencil} size={16} color="muted-foreground" />
      </SpringPressable>
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('projects.work.editCaption')}>
        <CaptionField {...props} />
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
