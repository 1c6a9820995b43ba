import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { Course } from '@/services/generated/api';
import type { Publishing } from '../hooks/use-publishing';

interface PublishCardProps {
  course: Course;
  publishing: Publishing;
}

export function PublishCard({ course, publishing }: PublishCardProps): ReactElement {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(course.id);

  function describeVisibility(): string {
    if (course.published) return t('staff.publishing.visible');
    if (publishing.isPending && syncStatus === 'pending') return t('staff.publishing.waiting');
    return t(course.seatsTaken > 0 ? 'staff.publishing.enrolledOnly' : 'staff.publishing.hidden');
  }

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center">
        <CourseCover
          course={course}
          className="mr-3 aspect-square w-1/6 max-w-14 rounded-thumbnail"
        />
        <View className="flex-1">
          <Text variant="subheading">{t('staff.publishing.label')}</Text>
          <Text variant="caption" color="muted-foreground" aria-live="polite">
            {describeVisibility()}
          </Text>
        </View>
        {publishing.isPending && <Spinner />}
        <Switch
          label={t('staff.publishing.label')}
          value={course.published}
          isDisabled={publishing.isPending}
          onChange={publishing.run}
        />
      </View>
      {publishing.blockingDraftTitle !== undefined && (
        <Notice
          tone="danger"
          message={t('staff.publishing.unsaved', { title: publishing.blockingDraftTitle })}
        />
      )}
      {publishing.isBlocked ? (
        <Notice tone="danger" message={t('staff.publishing.blocked')} />
      ) : (
        <ErrorNotice error={publishing.error} onRetry={() => publishing.run(!course.published)} />
      )}
    </Card>
  );
}
