import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { TabHeaderButton } from '@/components/layout/TabHeaderButton';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { useColumnCount } from '@/components/projects/use-column-count';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { mergeClasses } from '@/lib/class-names';
import { useProjects } from '@/queries/projects/projects';
import type { ProjectStatus } from '@/services/generated/api';
import { ProjectsSkeleton } from './components/ProjectsSkeleton';
import { listStatusOptions } from './status-options';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProjects();
  const columnCount = useColumnCount(2);
  const [filter, setFilter] = useState<ProjectStatus | 'all'>('all');
  const hasProjects = Boolean(query.data?.length);
  const projects = query.data?.filter(({ status }) => filter === 'all' || status === filter);

  function startProject(): void {
    setFilter('all');
    navigation.navigate('NewProject', {});
  }

  const emptyState =
    hasProjects && filter !== 'all' ? (
      <EmptyState
        icon={ListFilter}
        title={t('projects.noMatchTitle')}
        description={t('projects.noMatchDescription', { status: t(`projects.status.${filter}`) })}
        action={{
          variant: 'tinted',
          label: t('projects.showAll'),
          onPress: () => setFilter('all'),
        }}
      />
    ) : (
      <EmptyState
        illustration={<ArtworkFan set="work" />}
        title={t('projects.emptyTitle')}
        description={t('projects.emptyDescription')}
        action={{ icon: Camera, label: t('projects.start'), onPress: startProject }}
      />
    );

  return (
    <Screen>
      <TabHeader
        title={t('projects.title')}
        action={
          <TabHeaderButton
            variant={query.data?.length === 0 ? 'tinted' : 'primary'}
            icon={Plus}
            label={t('projects.newProject')}
            onPress={startProject}
          />
        }
      />
      <QueryList
        query={{ ...query, data: projects }}
        errorTitle={t('projects.errorTitle')}
        header={
          hasProjects && (
            <ChipGroup
              label={t('projects.filterLabel')}
              options={[
                { value: 'all' as const, label: t('projects.all') },
                ...listStatusOptions(),
              ]}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        skeleton={<ProjectsSkeleton />}
        emptyState={emptyState}
        numColumns={columnCount}
        keyExtractor={(project) => project.id}
        renderItem={({ item: project, index }) => (
          <View
            className={mergeClasses(
              'pb-4',
              columnCount > 1 && (index % 2 === 0 ? 'pr-1.5' : 'pl-1.5'),
            )}
          >
            <ProjectCard project={project} />
          </View>
        )}
      />
    </Screen>
  );
}
