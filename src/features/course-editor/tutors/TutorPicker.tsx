import type { ReactElement } from 'react';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { PersonRow } from '@/components/PersonRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import { Switch } from '@/components/ui/Switch';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useStaffDirectory } from '@/queries/staff/staff-directory';
import type { CourseContent, Tutor } from '@/services/generated/api';
import { setCourseTutor } from '../queries/tutors.mutations';

export function TutorPicker({
  content: { course, tutors },
}: {
  content: CourseContent;
}): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const showErrorToast = useErrorToast();
  const { data: directory, error, refetch } = useStaffDirectory();

  function assignTutor({ id, fullName, photoKey }: Tutor, isAssigned: boolean): void {
    const tutor = { id, fullName, photoKey };
    enqueueMutation(setCourseTutor, { courseId: course.id, tutor, isAssigned }).catch(
      showErrorToast,
    );
  }

  if (!directory && error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!directory) {
    return (
      <SkeletonGroup>
        <SkeletonRows rowCount={2} />
      </SkeletonGroup>
    );
  }
  return (
    <ListGroup>
      {directory.members
        .filter(({ isActive }) => isActive)
        .map((member) => (
          <PersonRow
            key={member.id}
            person={member}
            control={
              <Switch
                label={member.fullName}
                value={tutors.some(({ id }) => id === member.id)}
                onChange={(isAssigned) => assignTutor(member, isAssigned)}
              />
            }
          />
        ))}
    </ListGroup>
  );
}
