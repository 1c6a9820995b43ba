import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { ContentModule } from '@/services/generated/api';
import type { ScrollViewRef } from '../components/SortableList';
import { ModuleMaterials } from './ModuleMaterials';

interface ModuleCardProps {
  module: ContentModule;
  number: number;
  dragHandle: ReactNode;
  isExpanded: boolean;
  scrollViewRef: ScrollViewRef;
  onExpand(moduleId: string | null): void;
}

export const ModuleCard = memo(function ModuleCard({
  module,
  number,
  dragHandle,
  isExpanded,
  scrollViewRef,
  onExpand,
}: ModuleCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: moduleId, courseId, title, materials } = module;
  const isEmpty = materials.length === 0;

  return (
    <Card className="p-0">
      <View className="flex-row items-center pl-1 pr-2">
        {dragHandle}
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : moduleId)}
          className="min-h-16 flex-1 flex-row items-center gap-2 py-3 pr-3 active:opacity-60"
        >
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={3}>
              {joinDetails([String(number), title])}
            </Text>
            <Text
              variant="caption"
              color={isEmpty ? 'warning' : 'muted-foreground'}
              className={isEmpty ? 'font-semibold' : undefined}
            >
              {t('learning.materialCount', { count: materials.length })}
            </Text>
            {!isExpanded && <SyncMark recordId={moduleId} className="mt-1" />}
          </View>
          {!isExpanded && <Icon icon={ChevronDown} color="muted-foreground" />}
        </Pressable>
        {isExpanded && (
          <IconButton
            variant="plain"
            icon={Pencil}
            label={t('staff.module.edit')}
            onPress={() => navigation.navigate('ModuleEditor', { courseId, moduleId })}
          />
        )}
      </View>
      {isExpanded && <ModuleMaterials module={module} scrollViewRef={scrollViewRef} />}
    </Card>
  );
});
