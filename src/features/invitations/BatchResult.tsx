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
  // A retry after a lost response reports its own invitations as `already_invited`.
  const otherEntries = skipped.filter(({ reason }) => reason !== 'already_invited');
  const invitedCount = skipped.length - otherEntries.length;
  const isRepeated = items.length === 0 && invitedCount > 0;
  const listedEntries = isRepeated ? otherEntries : skipped;
  return (
    <>
      <ScreenList
        data={listedEntries}
        keyExtractor={({ email }) => email}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={listedEntries.length}>
            <PersonRow person={item} subtitle={t(`people.classList.skipReasons.${item.reason}`)} />
          </ListGroupItem>
        )}
      >
        <EmptyState
          icon={MailCheck}
          title={
            isRepeated
              ? t('people.classList.alreadySent', { count: invitedCount })
              : t('people.classList.sent', { count: items.length })
          }
          description={t('people.classList.sentDescription')}
        />
        {listedEntries.length > 0 && (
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
