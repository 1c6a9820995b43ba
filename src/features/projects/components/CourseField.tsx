import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useDashboard } from '@/queries/dashboard/dashboard';
import type { DashboardCourse } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';

interface CourseFieldProps {
  courseId: string | null;
  onChange(courseId: string | null): void;
}

function CourseOption({
  course,
  courseId,
  onChange,
}: CourseFieldProps & { course?: DashboardCourse }): ReactElement {
  const { t } = useTranslation();
  const optionId = course?.id ?? null;
  const isChecked = optionId === courseId;

  return (
    <Pressable
      role="radio"
      aria-checked={isChecked}
      onPress={() => onChange(optionId)}
      className="active:opacity-60"
    >
      <ListRow
        title={course?.title ?? t('projects.fields.noCourse')}
        leading={
          course ? (
            <CourseCover course={course} className="h-11 w-11 rounded-tile" />
          ) : (
            <IconTile icon={Palette} tone="neutral" />
          )
        }
        trailing={
          <Icon
            icon={isChecked ? CircleCheck : Circle}
            size={24}
            color={isChecked ? 'primary' : 'muted-foreground'}
          />
        }
      />
    </Pressable>
  );
}

/** Links a project to one of the student's courses. Renders nothing without any. */
export function CourseField(props: CourseFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const enrollments = useDashboard().data?.enrollments.filter(
    ({ status, courseId }) => hasCourseAccess(status) || courseId === props.courseId,
  );
  if (!enrollments?.length) return null;

  return (
    <Field label={t('projects.fields.course')}>
      <View role="radiogroup" aria-label={t('projects.fields.course')}>
        <ListGroup>
          <CourseOption {...props} />
          {enrollments.map(({ course }) => (
            <CourseOption key={course.id} course={course} {...props} />
          ))}
        </ListGroup>
      </View>
    </Field>
  );
}
