import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WorkViewer } from '@/components/projects/WorkViewer';
import { useProject } from '@/queries/projects/projects';
import { CaptionButton } from './components/CaptionButton';
import { ProjectFallback } from './components/ProjectFallback';
import { WorkItemActions } from './components/WorkItemActions';

type WorkItemScreenProps = StaticScreenProps<{
  projectId: string;
  itemId: string;
  isEditingCaption?: boolean;
}>;

export function WorkItemScreen({ route }: WorkItemScreenProps): ReactElement {
  const { projectId, itemId, isEditingCaption = false } = route.params;
  const query = useProject(projectId);
  const project = query.data;
  if (!project) return <ProjectFallback query={query} />;

  return (
    <WorkViewer
      items={project.items}
      initialItemId={itemId}
      renderActions={(item) => <WorkItemActions key={item.id} project={project} item={item} />}
      renderCaption={(item, showNextItem) => (
        <CaptionButton
          project={project}
          item={item}
          isInitiallyOpen={isEditingCaption}
          onNextItem={showNextItem}
        />
      )}
    />
  );
}
