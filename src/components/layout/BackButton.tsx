import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';

export function BackButton({ variant }: { variant?: 'muted' | 'glass' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      variant={variant}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
