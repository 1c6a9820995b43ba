import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { getPagingProps } from '@/components/layout/paging-props';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsStudent } from '@/hooks/use-role';
import { mergeClasses } from '@/lib/class-names';
import { useMarkNotificationsRead } from '@/queries/notifications/read-state';
import { ChangeListSheet } from './ChangeListSheet';
import { NotificationRow } from './NotificationRow';
import { useNotificationRows } from './use-notification-rows';
import { useOpenNotification } from './use-open-notification';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const isStudent = useIsStudent();
  const { unreadCount, ...query } = useNotificationRows();
  const markRead = useMarkNotificationsRead();
  const { listedSummary, openNotification, openSummary, closeList } = useOpenNotification();
  const maxCreatedAt = query.data?.[0]?.notification.createdAt;

  return (
    <Screen>
      <ScreenHeader
        title={t('notifications.title')}
        subtitle={maxCreatedAt && t('notifications.unreadCount', { count: unreadCount })}
        actions={
          unreadCount > 0 && (
            <IconButton
              icon={CheckCheck}
              label={t('notifications.markAllRead')}
              onPress={() => markRead({ ids: [], maxCreatedAt })}
            />
          )
        }
      />
      <QueryList
        query={query}
        skeleton={<SkeletonRows rowCount={6} />}
        errorTitle={t('notifications.errorTitle')}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            description={t(`notifications.emptyDescription.${isStudent ? 'student' : 'staff'}`)}
          />
        }
        keyExtractor={({ notification }) => notification.id}
        renderItem={({ item: { isPeriodStart, index, itemCount, ...entry } }) => (
          <View className={mergeClasses(index === itemCount - 1 && 'pb-4')}>
            {isPeriodStart && (
              <Text
                role="heading"
                variant="overline"
                color="muted-foreground"
                className="px-1.5 pb-2"
              >
                {t(`notifications.period.${entry.period}`)}
              </Text>
            )}
            <ListGroupItem index={index} itemCount={itemCount}>
              <NotificationRow entry={entry} onPress={() => openNotification(entry)} />
            </ListGroupItem>
          </View>
        )}
        {...getPagingProps(query)}
      />
      <ChangeListSheet summary={listedSummary} onSelect={openSummary} onClose={closeList} />
    </Screen>
  );
}
