import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import { SignInButton } from '@/components/SignInButton';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/providers/session-context';

export function CatalogueHeader(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSession();

  if (account) return <TabHeader title={t('catalogue.title')} />;
  return (
    <ScreenHeader actions={<SignInButton />}>
      <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {t('catalogue.title')}
      </Text>
    </ScreenHeader>
  );
}
