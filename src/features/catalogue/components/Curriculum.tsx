import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState } from '@/components/layout/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorCode } from '@/lib/app-error';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import type { CourseDetail } from '@/services/generated/api';

interface CurriculumProps {
  detail: SavedQuery<CourseDetail>;
  isLocked: boolean;
}

function ModuleNumber({ index }: { index: number }): ReactElement {
  return (
    <View className="min-h-9 min-w-9 items-center justify-center rounded-full bg-muted px-1">
      <Text variant="control" color="muted-foreground">
        {index + 1}
      </Text>
    </View>
  );
}

function EmptyCurriculum({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('catalogue.detail.curriculum')} />
      <Text color="muted-foreground">{message}</Text>
    </>
  );
}

/** Has its own loading and error states, because the rest of the course comes from the catalogue. */
export function Curriculum({ detail, isLocked }: CurriculumProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!detail.data) {
    if (detail.error && !isOnline) {
      return <EmptyCurriculum message={t('catalogue.detail.curriculumOffline')} />;
    }
    return detail.error && !detail.isFetching ? (
      <ErrorState
        title={t('catalogue.detail.curriculumErrorTitle')}
        errorCode={getErrorCode(detail.error)}
        onRetry={detail.refetch}
      />
    ) : (
      <SkeletonGroup>
        <SkeletonRows rowCount={3} />
      </SkeletonGroup>
    );
  }

  const { modules } = detail.data;
  if (modules.length === 0) return <EmptyCurriculum message={t('catalogue.detail.noModules')} />;
  return (
    <>
      <SectionHeader
        title={t('catalogue.detail.curriculum')}
        detail={t('catalogue.detail.modules', { count: modules.length })}
      />
      <ListGroup>
        {modules.map((module, index) => (
          <ListRow
            key={module.id}
            title={module.title}
            subtitle={module.summary}
            leading={<ModuleNumber index={index} />}
            trailing={isLocked && <Icon icon={Lock} size={18} color="muted-foreground" />}
          />
        ))}
      </ListGroup>
    </>
  );
}
