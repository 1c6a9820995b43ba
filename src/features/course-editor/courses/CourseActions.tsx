import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getSubtreeId } from '@/offline/mutations/mutation-relations';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Course, CourseContent } from '@/services/generated/api';
import { DeleteSheet } from '../components/DeleteSheet';
import { useQueuedCopies } from '../hooks/use-queued-copies';
import { deleteCourse } from '../queries/courses.mutations';
import { useHasEnrollments } from '../queries/staff-courses';
import { TutorsRow } from '../tutors/TutorsRow';

/** Why `course` cannot be deleted, or undefined when it can. */
function useDeletionRefusal(course: Course): string | undefined {
  const { t } = useTranslation();
  const hasEnrollments = useHasEnrollments(course);
  const isBeingCopied = useQueuedCopies().some(({ referencedIds }) =>
    referencedIds.includes(getSubtreeId(course.id)),
  );
  if (hasEnrollments) return t('errors.course_has_enrollments');
  return isBeingCopied ? t('staff.course.deleteWhileCopying') : undefined;
}

function listChildIds({ modules, milestones }: CourseContent): string[] {
  const materials = modules.flatMap((module) => module.materials);
  return [...modules, ...materials, ...milestones].map(({ id }) => id);
}

export function CourseActions({ content }: { content: CourseContent }): ReactElement {
  const { course } = content;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const refusalReason = useDeletionRefusal(course);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: courseId, title } = course;

  return (
    <>
      <ListGroup>
        <TutorsRow content={content} />
        <ListRow
          title={t('staff.duplicate.action')}
          leading={<IconTile icon={Copy} />}
          hasChevron
          onPress={() => navigation.navigate('DuplicateCourse', { courseId })}
        />
        <ListRow
          title={t('staff.course.delete')}
          titleColor={refusalReason ? 'muted-foreground' : 'danger'}
          subtitle={refusalReason}
          leading={<IconTile icon={Trash} tone={refusalReason ? 'neutral' : 'danger'} />}
          onPress={refusalReason ? undefined : () => setIsConfirming(true)}
        />
      </ListGroup>
      <DeleteSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        recordTitle={title}
        description={t('staff.course.deleteDescription')}
        onDelete={() =>
          enqueueMutation(deleteCourse, {
            courseId,
            title,
            expectedChildIds: listChildIds(content),
          })
        }
      />
    </>
  );
}
