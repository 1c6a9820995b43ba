import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { withdrawStudent } from '@/queries/enrollments/enrollments.commands';
import type { RosterEntry } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

export function StudentMenu({ entry }: { entry: RosterEntry }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'withdrawal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const name = entry.student.fullName;
  const withdrawal = useAsyncAction(async () => {
    if (!(await withdrawStudent(session, entry))) {
      closeSheet();
      showToast({ message: t('errors.edit_conflict') });
      return;
    }
    showToast({ message: t('roster.student.withdrawn', { name }) });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('roster.student.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={name}
        actions={[
          {
            label: t('roster.student.withdraw'),
            icon: UserRoundX,
            isDestructive: true,
            onPress: () => setOpenSheet('withdrawal'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'withdrawal'}
        onClose={closeSheet}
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
