import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

export function OutlineActions({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <IconButton
        variant="glass"
        icon={Search}
        label={t('learning.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        variant="glass"
        icon={Info}
        label={t('catalogue.detail.about')}
        onPress={() => navigation.navigate('CourseDetail', { courseId })}
      />
    </View>
  );
}
