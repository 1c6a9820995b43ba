import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SOURCE_ICONS, type PickerSource } from '@/components/picker/picker-sources';
import { useColumnCount } from '@/components/projects/use-column-count';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';

interface FirstWorkPromptProps {
  onPick(source: PickerSource): void;
}

function SourceTile({
  source,
  onPick,
}: FirstWorkPromptProps & { source: PickerSource }): ReactElement {
  const { t } = useTranslation();
  const isPrimary = source === 'camera';

  return (
    <SpringPressable
      onPress={() => onPick(source)}
      surfaceClassName={mergeClasses(
        'items-center gap-3 rounded-card px-3',
        isPrimary ? 'bg-primary-subtle py-8' : 'bg-muted py-5',
      )}
    >
      <View className={mergeClasses('rounded-full', isPrimary ? 'bg-primary p-5' : 'bg-card p-3')}>
        <Icon
          icon={SOURCE_ICONS[source]}
          size={isPrimary ? 28 : 20}
          color={isPrimary ? 'primary-foreground' : 'foreground'}
        />
      </View>
      <View className="gap-0.5">
        <Text variant="subheading" className="text-center">
          {t(`projects.work.sources.${source}.title`)}
        </Text>
        <Text variant="caption" color="muted-foreground" className="text-center">
          {t(`projects.work.sources.${source}.hint`)}
        </Text>
      </View>
    </SpringPressable>
  );
}

/** The empty state of a project, which opens each source of work in one tap. */
export function FirstWorkPrompt({ onPick }: FirstWorkPromptProps): ReactElement {
  const { t } = useTranslation();
  const isRow = useColumnCount(2) === 2;

  return (
    <>
      <SectionHeader title={t('projects.work.emptyTitle')} />
      <View className="gap-3">
        <SourceTile source="camera" onPick={onPick} />
        <View className={mergeClasses('gap-3', isRow && 'flex-row')}>
          {(['library', 'files'] as const).map((source) => (
            <View key={source} className={mergeClasses(isRow && 'flex-1')}>
              <SourceTile source={source} onPick={onPick} />
            </View>
          ))}
        </View>
      </View>
      <Text variant="caption" color="muted-foreground" className="text-center">
        {t('projects.work.emptyDescription')}
      </Text>
    </>
  );
}
