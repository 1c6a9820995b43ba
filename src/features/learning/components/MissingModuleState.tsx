import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';

export function MissingModuleState({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={BookX}
      tone="neutral"
      title={t('learning.missingModuleTitle')}
      description={t('learning.missingModuleDescription')}
      action={{
        label: t('learning.viewCourse'),
        onPress: () => navigation.navigate('CourseOutline', { courseId }, { pop: true }),
      }}
    />
  );
}
