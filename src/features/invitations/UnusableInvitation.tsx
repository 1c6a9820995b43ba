import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';

export function UnusableInvitation(message: { title: string; description: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyState
          icon={Unlink}
          tone="warning"
          {...message}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
