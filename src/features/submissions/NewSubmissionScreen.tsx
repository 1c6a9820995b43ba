import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SubmissionForm } from './form/SubmissionForm';
import { MilestoneLoader } from './MilestoneLoader';

type NewSubmissionScreenProps = StaticScreenProps<{
  courseId: string;
  milestoneId: string;
  /** The project to show first. Defaults to the course's. */
  projectId?: string;
}>;

export function NewSubmissionScreen({ route }: NewSubmissionScreenProps): ReactElement {
  const { projectId, ...ids } = route.params;
  return (
    <MilestoneLoader {...ids}>
      {(props) => <SubmissionForm {...props} initialProjectId={projectId} />}
    </MilestoneLoader>
  );
}
