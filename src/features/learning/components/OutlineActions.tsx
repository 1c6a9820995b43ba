import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { CourseProgressRing } from './CourseProgressRing';

function SearchButton({ variant }: { variant: 'glass' | 'muted' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant={variant}
      icon={Search}
      label={t('learning.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}

export function CollapsedOutlineActions({ percent }: { percent: number }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <CourseProgressRing percent={percent} size={44} />
      <SearchButton variant="muted" />
    </View>
  );
}

export function OutlineActions({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <SearchButton variant="glass" />
      <IconButton
        variant="glass"
        icon={Info}
        label={t('catalogue.detail.about')}
        onPress={() => navigation.navigate('CourseDetail', { courseId })}
      />
    </View>
  );
}
