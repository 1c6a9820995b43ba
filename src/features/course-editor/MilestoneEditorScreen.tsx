import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCourseContent } from '@/queries/courses/course-content';
import { EditorFallback } from './components/EditorFallback';
import { getMilestoneDraftId } from './draft-ids';
import { MilestoneForm } from './milestones/MilestoneForm';

/** Without `milestoneId`, adds a milestone. */
type MilestoneEditorScreenProps = StaticScreenProps<{ courseId: string; milestoneId?: string }>;

export function MilestoneEditorScreen({ route }: MilestoneEditorScreenProps): ReactElement {
  const { courseId, milestoneId } = route.params;
  const query = useCourseContent(courseId);
  const milestone = query.data?.milestones.find(({ id }) => id === milestoneId);
  if (!query.data || (milestoneId && !milestone)) {
    return <EditorFallback query={query} draftId={getMilestoneDraftId(courseId, milestoneId)} />;
  }
  return <MilestoneForm content={query.data} milestone={milestone} />;
}
