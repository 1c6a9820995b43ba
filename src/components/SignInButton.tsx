import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '@/hooks/use-sign-in';
import { useToast } from '@/hooks/use-toast';
import { describeError } from '@/lib/error-messages';
import { Button } from './ui/Button';

/** For a header, which has no room for an inline error. */
export function SignInButton(): ReactElement {
  const { t } = useTranslation();
  const { run: signIn, isPending, error } = useSignIn();
  const showToast = useToast();

  useEffect(() => {
    if (error) showToast({ message: describeError(error) });
  }, [error, showToast]);

  return (
    <Button
      variant="tinted"
      size="small"
      label={t('auth.signIn')}
      isLoading={isPending}
      onPress={signIn}
    />
  );
}
