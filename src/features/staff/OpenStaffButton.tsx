import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export function OpenStaffButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={UsersRound}
      label={t('people.staff.title')}
      onPress={() => navigation.navigate('StaffDirectory')}
    />
  );
}
