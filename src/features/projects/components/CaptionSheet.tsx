import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WorkImage } from '@/components/projects/WorkImage';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Project, WorkItem } from '@/services/generated/api';
import { CaptionField } from './CaptionField';

export interface CaptionSheetProps {
  project: Project;
  item: WorkItem;
  isOpen: boolean;
  onClose(): void;
  onNextItem(): void;
}

/** Includes a thumbnail, because the sheet and the keyboard cover the viewer. */
export function CaptionSheet({
  project,
  item,
  isOpen,
  onClose,
  onNextItem,
}: CaptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('projects.work.editCaption');
  const itemCount = project.items.length;
  const position = project.items.findIndex(({ id }) => id === item.id) + 1;
  const hasNextItem = position < itemCount;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden>
      <View className="flex-row items-center gap-3">
        <View className="h-20 w-16 overflow-hidden rounded-tile border border-border">
          <WorkImage item={item} />
        </View>
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {t('projects.work.captionPosition', { position, itemCount })}
          </Text>
        </View>
      </View>
      <CaptionField key={item.id} item={item} projectTitle={project.title} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={hasNextItem ? 'tinted' : 'primary'}
          label={t('common.done')}
          onPress={onClose}
          className="grow"
        />
        {hasNextItem && (
          <Button
            label={t('projects.work.saveAndNext')}
            onPress={onNextItem}
            className="shrink grow"
          />
        )}
      </View>
    </Sheet>
  );
}
