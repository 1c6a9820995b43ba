import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import { SignInButton } from '@/components/SignInButton';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/session/session-context';

export function CatalogueHeader(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();

  if (account) return <TabHeader title={t('catalogue.title')} />;
  return <ScreenHeader actions={<SignInButton />} />;
}

/** Scrolls with the list: at large text sizes, it does not fit between Back and Sign in. */
export function VisitorTitle(): ReactElement | null {
  const { t } = useTranslation();
  const { account } = useSession();

  if (account) return null;
  return (
    <Text role="heading" variant="title">
      {t('catalogue.title')}
    </Text>
  );
}
