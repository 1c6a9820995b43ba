import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { Project, ProjectStatus } from '@/services/generated/api';
import { TONES, type Tone } from '@/theme/tones';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';
import { WorkImage } from './WorkImage';

const DISCIPLINE_ICONS = { fashion: Scissors, interior: Armchair };

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  idea: 'neutral',
  in_progress: 'warning',
  review: 'interior',
  done: 'primary',
};

export function ProjectCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, discipline, status, items } = project;
  const [cover] = items;
  const syncStatus = useSyncStatus(id);

  return (
    <SpringPressable onPress={() => navigation.navigate('Project', { projectId: id })}>
      <View
        className={mergeClasses(
          'aspect-[5/6] items-center justify-center overflow-hidden rounded-[24px] border border-border',
          TONES[discipline].backgroundClass,
        )}
      >
        {cover ? (
          <WorkImage item={cover} />
        ) : (
          <Icon icon={DISCIPLINE_ICONS[discipline]} size={40} color={discipline} />
        )}
        <View className="absolute inset-x-2.5 bottom-2.5">
          <Badge tone={STATUS_TONES[status]} label={t(`projects.status.${status}`)} />
        </View>
      </View>
      <View className="px-1 pt-2">
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {t('projects.itemCount', { count: items.length })}
        </Text>
        {/* A `SyncMark` is wider than the card on a small phone. */}
        {syncStatus !== 'synced' && (
          <Text
            variant="caption"
            color={syncStatus === 'failed' ? 'danger' : 'warning'}
            className="font-semibold"
          >
            {t(`sync.${syncStatus}`)}
          </Text>
        )}
      </View>
    </SpringPressable>
  );
}
