import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeErrorCode } from '@/lib/error-messages';
import { EmptyState } from './EmptyState';

/** Replaces a course's content once the student's access has ended, where Retry cannot help. */
export function NotEnrolledState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Lock}
      tone="neutral"
      title={describeErrorCode('not_enrolled')}
      description={t('learning.notEnrolledDescription')}
      action={{
        label: t('learning.backToHome'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
      }}
    />
  );
}
