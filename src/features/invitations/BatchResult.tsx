import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScreenList } from '@/components/layout/ScreenList';
import { PersonRow } from '@/components/PersonRow';
import { Button } from '@/components/ui/Button';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { InvitationBatch } from '@/services/generated/api';

export function BatchResult({
  batch: { items, skipped },
}: {
  batch: InvitationBatch;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScreenList
        data={skipped}
        keyExtractor={({ email }) => email}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={skipped.length}>
            <PersonRow person={item} subtitle={t(`people.classList.skipReasons.${item.reason}`)} />
          </ListGroupItem>
        )}
      >
        <EmptyState
          icon={MailCheck}
          title={t('people.classList.sent', { count: items.length })}
          description={t('people.classList.sentDescription')}
        />
        {skipped.length > 0 && (
          <View className="pb-4">
            <SectionHeader title={t('people.classList.skippedTitle')} />
          </View>
        )}
      </ScreenList>
      <BottomBar>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </BottomBar>
    </>
  );
}
