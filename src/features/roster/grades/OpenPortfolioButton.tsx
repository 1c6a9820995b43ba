import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export function OpenPortfolioButton({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={BookOpen}
      label={t('roster.student.openPortfolio')}
      onPress={() => navigation.navigate('SharedPortfolio', { ownerId })}
    />
  );
}
