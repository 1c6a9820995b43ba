import { useNavigation } from '@react-navigation/native';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';

export function GradebookBar({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Button
        icon={Table2}
        label={t('roster.gradebook.open')}
        onPress={() => navigation.navigate('Gradebook', { courseId })}
      />
    </BottomBar>
  );
}
