import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState } from '@/components/layout/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorCode } from '@/lib/app-error';
import type { SavedQuery } from '@/queries/use-saved-query';
import type { CourseDetail, Module } from '@/services/generated/api';

interface CurriculumProps {
  detail: SavedQuery<CourseDetail>;
  isLocked: boolean;
}

interface ModuleRowProps {
  module: Module;
  index: number;
  isLocked: boolean;
}

/** Unlike `ListRow`, truncates nothing: a visitor cannot open the module to read the rest. */
function ModuleRow({ module: { title, summary }, index, isLocked }: ModuleRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-start gap-3 px-4 py-3">
      <View className="mt-0.5 min-h-9 min-w-9 items-center justify-center rounded-full bg-muted px-1">
        <Text variant="control" color="muted-foreground">
          {index + 1}
        </Text>
      </View>
      <View className="min-h-10 flex-1 justify-center gap-0.5">
        <Text variant="label">{title}</Text>
        {summary ? (
          <Text variant="caption" color="muted-foreground">
            {summary}
          </Text>
        ) : null}
      </View>
      {isLocked && (
        <View className="h-10 justify-center">
          <Icon icon={Lock} size={18} color="muted-foreground" />
        </View>
      )}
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
          <ModuleRow key={module.id} module={module} index={index} isLocked={isLocked} />
        ))}
      </ListGroup>
    </>
  );
}
