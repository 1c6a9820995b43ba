import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { useSession } from '@/providers/session-context';
import { withdrawStudent } from '@/queries/enrollments.commands';
import type { RosterEntry } from '@/services/generated/api';
import { ContactLinks } from '../roster/ContactLinks';

export function StudentDetails({ entry }: { entry: RosterEntry }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = entry.student.fullName;
  const withdrawal = useAsyncAction(async () => {
    await withdrawStudent(session, entry);
    showToast({ message: t('roster.student.withdrawn', { name }) });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <SectionHeader title={t('roster.student.title')} />
      <Card className="gap-2 pt-2">
        <ContactLinks student={entry.student} />
        {entry.overdueMilestoneTitles.map((title, index) => (
          <Notice
            key={index}
            tone="warning"
            icon={Flag}
            message={title}
            detail={t('roster.student.overdue')}
          />
        ))}
        <Button
          variant="outline"
          size="small"
          icon={UserRoundX}
          label={t('roster.student.withdraw')}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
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
