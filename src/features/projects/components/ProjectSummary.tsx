import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DisciplineBadge } from '@/components/DisciplineBadge';
import { isLongTitle } from '@/components/layout/is-long-title';
import { Badge } from '@/components/ui/Badge';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { updateProject } from '@/queries/projects/projects.mutations';
import type { Project } from '@/services/generated/api';
import { listStatusOptions } from '../status-options';
import { ProjectDescription } from './ProjectDescription';
import { SaveStatus } from './SaveStatus';

export function ProjectSummary({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const isNarrowWindow = useIsNarrowWindow();
  const { id, title, description, discipline } = project;
  const enrollment = useDashboard().data?.enrollments.find(
    ({ courseId }) => courseId === project.courseId,
  );

  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant={isLongTitle(title) ? 'heading' : 'title'}>
          {title}
        </Text>
        {description ? <ProjectDescription description={description} /> : null}
        <View className="flex-row flex-wrap gap-1.5">
          <DisciplineBadge discipline={discipline} />
          {enrollment && <Badge icon={GraduationCap} label={enrollment.course.title} />}
          {isNarrowWindow && <SaveStatus projectId={id} />}
        </View>
      </View>
      <SegmentedControl
        label={t('projects.fields.status')}
        options={listStatusOptions()}
        value={project.status}
        onChange={(status) =>
          enqueueMutation(updateProject, {
            id,
            title,
            changes: { status },
            expectedValues: { status: project.status },
          })
        }
      />
    </>
  );
}
