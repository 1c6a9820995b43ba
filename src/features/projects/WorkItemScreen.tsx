import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WorkViewer } from '@/components/projects/WorkViewer';
import { useProject } from '@/queries/projects/projects';
import { CaptionButton } from './components/CaptionButton';
import { ProjectFallback } from './components/ProjectFallback';
import { WorkItemActions } from './components/WorkItemActions';

export function WorkItemScreen({
  route,
}: StaticScreenProps<{ projectId: string; itemId: string }>): ReactElement {
  const query = useProject(route.params.projectId);
  const project = query.data;
  if (!project) return <ProjectFallback query={query} />;

  return (
    <WorkViewer
      items={project.items}
      initialItemId={route.params.itemId}
      renderActions={(item) => <WorkItemActions key={item.id} project={project} item={item} />}
      renderCaption={(item) => (
        <CaptionButton key={item.id} projectTitle={project.title} item={item} />
      )}
    />
  );
}
