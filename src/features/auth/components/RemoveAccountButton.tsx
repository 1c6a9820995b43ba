import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextButton } from '@/components/ui/TextButton';
import { useAsyncAction } from '@/hooks/use-async-action';
import { getUserScopes } from '@/offline/user-scopes';
import { removeAccountData } from '@/session/end-session';
import { useSession } from '@/session/session-context';
import type { Account } from '@/stores/auth.store';

/** Deletes what the phone holds for an expired `account`, which needs no sign-in. */
export function RemoveAccountButton({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removal = useAsyncAction(async () => {
    await removeAccountData(session, Object.values(getUserScopes(account.id)));
    navigation.dispatch(StackActions.popToTop());
  });

  return (
    <>
      <TextButton
        label={t('auth.removeAccount.label')}
        onPress={() => setIsSheetOpen(true)}
        className="self-center"
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('auth.removeAccount.title')}
        description={t('auth.removeAccount.description')}
        confirmLabel={t('auth.removeAccount.confirm')}
        isLoading={removal.isPending}
        onConfirm={removal.run}
      >
        <ErrorNotice error={removal.error} />
      </ConfirmSheet>
    </>
  );
}
