import { useNavigation } from '@react-navigation/native';
import Table2 from 'lucide-react-native/icons/table-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';

interface RosterBarProps {
  courseId: string;
  hasStudents: boolean;
}

export function RosterBar({ courseId, hasStudents }: RosterBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Button
        icon={hasStudents ? Table2 : UserRoundPlus}
        label={t(hasStudents ? 'roster.gradebook.open' : 'people.classList.title')}
        onPress={() =>
          navigation.navigate(hasStudents ? 'Gradebook' : 'InviteStudents', { courseId })
        }
      />
    </BottomBar>
  );
}
