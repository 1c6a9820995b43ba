import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';

export function ResetRequested({ onChangeEmail }: { onChangeEmail(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScreenScrollView contentContainerStyle={{ justifyContent: 'center' }}>
        <Message
          icon={MailCheck}
          title={t('auth.forgot.sentTitle')}
          description={t('auth.forgot.sentDescription')}
        />
        <Notice tone="neutral" icon={Clock} message={t('auth.forgot.sentHint')} />
      </ScreenScrollView>
      <BottomBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
        <TextButton
          label={t('auth.forgot.changeEmail')}
          className="-my-1"
          onPress={onChangeEmail}
        />
      </BottomBar>
    </>
  );
}
