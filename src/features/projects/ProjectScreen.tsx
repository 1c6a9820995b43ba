import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useProject } from '@/queries/projects/projects';
import type { Project } from '@/services/generated/api';
import { ProjectFallback } from './components/ProjectFallback';
import { ProjectHeader } from './components/ProjectHeader';
import { ProjectSummary } from './components/ProjectSummary';
import { WorkSection } from './components/WorkSection';
import { useNewWorkScroll } from './hooks/use-new-work-scroll';
import { useWorkPicker } from './hooks/use-work-picker';

interface ProjectEditorProps {
  project: Project;
  query: SavedQuery<unknown>;
}

function ProjectEditor({ project, query }: ProjectEditorProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const picker = useWorkPicker(project);
  const scrollToNewWork = useNewWorkScroll(scrollRef, picker.preparingFiles.at(-1)?.uri);

  return (
    <Screen>
      <ProjectHeader project={project} />
      <ScreenScrollView
        ref={scrollRef}
        onRefresh={query.refetch}
        onContentSizeChange={scrollToNewWork}
      >
        <SyncBanner hasRefreshError={query.error !== null} onRetry={query.refetch} />
        <ProjectSummary project={project} />
        <WorkSection project={project} picker={picker} scrollRef={scrollRef} />
      </ScreenScrollView>
      <BottomBar>
        <Button icon={Plus} label={t('projects.work.add')} onPress={picker.openPicker} />
      </BottomBar>
      <FilePickerSheets picker={picker} title={t('projects.work.add')} />
    </Screen>
  );
}

export function ProjectScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const query = useProject(route.params.projectId);
  return query.data ? (
    <ProjectEditor project={query.data} query={query} />
  ) : (
    <ProjectFallback query={query} />
  );
}
