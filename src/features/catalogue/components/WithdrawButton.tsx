import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/use-is-online';
import { useWithdrawal } from '@/queries/enrollments/applications';
import type { DashboardEnrollment } from '@/services/generated/api';

interface WithdrawButtonProps {
  /** Its status is `applied` or `active`. A withdrawal unmounts the button, and with it the sheet. */
  enrollment: DashboardEnrollment;
  label: string;
}

export function WithdrawButton({ enrollment, label }: WithdrawButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const { run, isPending, error } = useWithdrawal(enrollment, closeSheet);
  const status = enrollment.status === 'active' ? 'active' : 'applied';

  return (
    <>
      <Button variant="outline" label={label} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        icon={CircleMinus}
        title={t(`catalogue.withdrawal.${status}.title`)}
        description={t(`catalogue.withdrawal.${status}.description`)}
        confirmLabel={t(`catalogue.withdrawal.${status}.confirm`)}
        isLoading={isPending}
        onConfirm={run}
      >
        {isOnline ? (
          <ErrorNotice error={error} onRetry={run} />
        ) : (
          <Notice
            tone={error ? 'danger' : 'warning'}
            icon={CloudOff}
            message={t('catalogue.withdrawal.offline')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
