import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { ContentModule } from '@/services/generated/api';

interface ModuleCardProps {
  module: ContentModule;
  number: number;
  dragHandle: ReactNode;
  isExpanded: boolean;
  onToggle(): void;
  /** Rendered while the card is expanded. */
  children: ReactNode;
}

export function ModuleCard({
  module: { id: moduleId, courseId, title, materials },
  number,
  dragHandle,
  isExpanded,
  onToggle,
  children,
}: ModuleCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = materials.length === 0;

  return (
    <Card className="p-0">
      <View className="flex-row items-center pl-1 pr-2">
        {dragHandle}
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={onToggle}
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
      {isExpanded && children}
    </Card>
  );
}
