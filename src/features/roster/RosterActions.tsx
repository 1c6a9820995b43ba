import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';

const BUTTON_PROPS = { variant: 'outline', size: 'small', className: 'grow' } as const;

export function RosterActions({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...BUTTON_PROPS}
        icon={Megaphone}
        label={t('announcements.title')}
        onPress={() => navigation.navigate('Announcements', { courseId })}
      />
      <Button
        {...BUTTON_PROPS}
        icon={UserRoundPlus}
        label={t('people.classList.title')}
        onPress={() => navigation.navigate('InviteStudents', { courseId })}
      />
    </View>
  );
}
