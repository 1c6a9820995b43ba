import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { EmailText } from '@/components/EmailText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import type { Account } from '@/stores/auth.store';
import { RemoveAccountButton } from './RemoveAccountButton';

export function ExpiredAccount({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Message title={t('auth.expiredTitle')} description={t('auth.expiredDescription')} />
      <ListGroup>
        <ListRow title={account.fullName} leading={<Avatar person={account} size={52} hasRing />}>
          <EmailText email={account.email} />
        </ListRow>
      </ListGroup>
      <Notice tone="primary" icon={ShieldCheck} message={t('auth.workIsKept')} />
      <RemoveAccountButton account={account} />
    </>
  );
}
