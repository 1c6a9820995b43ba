import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MissingWork } from '@/components/projects/MissingWork';
import { useProject } from '@/queries/projects/projects';
import { ProjectFallback } from './components/ProjectFallback';
import { CropEditor } from './crop/CropEditor';

export function CropPhotoScreen({
  route,
}: StaticScreenProps<{ projectId: string; itemId: string }>): ReactElement {
  const query = useProject(route.params.projectId);
  const project = query.data;
  if (!project) return <ProjectFallback query={query} />;

  const item = project.items.find(({ id }) => id === route.params.itemId);
  if (!item) return <MissingWork />;
  return <CropEditor key={item.fileKey} item={item} projectTitle={project.title} />;
}
