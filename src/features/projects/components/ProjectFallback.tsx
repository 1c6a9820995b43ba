import { useNavigation } from '@react-navigation/native';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { SavedQuery } from '@/queries/core/use-saved-query';

/** The screen in place of a project that is loading, failed to load or has been deleted. */
export function ProjectFallback({ query }: { query: SavedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skeleton = (
    <>
      <Skeleton className="h-8 w-3/5" />
      <Skeleton className="h-11" />
      <Skeleton className="h-56 rounded-card" />
    </>
  );
  const openProjects = (): void =>
    navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true });

  return (
    <QueryScreen query={query} skeleton={skeleton} errorTitle={t('projects.errorTitle')}>
      {() => (
        <EmptyState
          icon={FolderX}
          tone="neutral"
          title={t('projects.missingTitle')}
          action={{ label: t('projects.backToProjects'), onPress: openProjects }}
        />
      )}
    </QueryScreen>
  );
}
