import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './layout/EmptyState';
import { ArtworkFan } from './ui/ArtworkFan';

/** For staff, while the institute has no course. */
export function EmptyCatalogueState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<ArtworkFan set="courses" />}
      title={t('staff.console.emptyTitle')}
      description={t('staff.console.emptyDescription')}
      action={{
        icon: Plus,
        label: t('staff.console.createFirst'),
        onPress: () => navigation.navigate('NewCourse'),
      }}
    />
  );
}
