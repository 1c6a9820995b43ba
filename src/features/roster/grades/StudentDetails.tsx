import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { ContactLinks } from '@/components/students/ContactLinks';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { withdrawStudent } from '@/queries/enrollments/enrollments.commands';
import type { RosterEntry } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

export function StudentDetails({ entry }: { entry: RosterEntry }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = entry.student.fullName;
  const withdrawal = useAsyncAction(async () => {
    if (!(await withdrawStudent(session, entry))) {
      setIsConfirming(false);
      showToast({ message: t('errors.edit_conflict') });
      return;
    }
    showToast({ message: t('roster.student.withdrawn', { name }) });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <SectionHeader title={t('roster.student.title')} />
      <ListGroup>
        <View className="px-3 py-1.5">
          <ContactLinks student={entry.student} />
        </View>
        {entry.overdueMilestoneTitles.map((title, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={t('roster.student.overdue')}
            leading={<IconTile icon={Flag} tone="warning" />}
          />
        ))}
        <ListRow
          title={t('roster.student.withdraw')}
          titleColor="danger"
          leading={<IconTile icon={UserRoundX} tone="danger" />}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={UserRoundX}
        title={t('roster.student.withdrawTitle', { name })}
        description={t('roster.student.withdrawDescription')}
        confirmLabel={t('roster.student.confirmWithdraw')}
        isLoading={withdrawal.isPending}
        onConfirm={withdrawal.run}
      >
        <ErrorNotice error={withdrawal.error} />
      </ConfirmSheet>
    </>
  );
}
