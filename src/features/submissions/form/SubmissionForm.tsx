import { sortBy } from 'es-toolkit/array/sortBy';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormTextField } from '@/components/forms/FormTextField';
import { BottomBar } from '@/components/layout/BottomBar';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getMilestoneStatus } from '@/components/milestones/milestone-status';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useProjects } from '@/queries/projects/projects';
import { SUBMISSION_LIMITS } from '@server/features/submissions/submissions.rules';
import { validateText } from '@server/http/validation.rules';
import type { MilestoneProps } from '../MilestoneLoader';
import { ProjectChooser } from './ProjectChooser';
import { useCourseWorkPicker } from './use-course-work-picker';
import { useSubmissionForm } from './use-submission-form';
import { WorkChooser } from './WorkChooser';

export function SubmissionForm({
  initialProjectId,
  ...props
}: MilestoneProps & { initialProjectId?: string }): ReactElement {
  const { milestone } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const projectsQuery = useProjects();
  const projects = sortBy(projectsQuery.data ?? [], [
    ({ id }) => id !== initialProjectId,
    ({ items }) => items.length === 0,
    ({ courseId }) => courseId !== milestone.courseId,
  ]);
  const [projectId, setProjectId] = useState(initialProjectId);
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  const { form, restoredDraft, version, selectedItems, toggleItem, appendItem, submitAction } =
    useSubmissionForm(props, projects);
  const count = selectedItems.length;
  const picker = useCourseWorkPicker({
    ...props,
    selectedCount: count,
    preferredProjectId: project?.id,
    onItem(item) {
      appendItem(item.id);
      setProjectId(item.projectId);
    },
  });

  return (
    <Screen>
      <ScreenHeader
        title={t(version > 1 ? 'submissions.form.versionTitle' : 'submissions.form.title', {
          version,
        })}
        subtitle={milestone.title}
      />
      <FormScrollView>
        {!isOnline && (
          <Notice tone="warning" icon={CloudOff} message={t('submissions.form.offline')} />
        )}
        {getMilestoneStatus(milestone) === 'overdue' && (
          <Notice tone="warning" icon={Clock} message={t('submissions.form.late')} />
        )}
        {isOnline && <ErrorNotice error={projectsQuery.error} onRetry={projectsQuery.refetch} />}
        <DraftNotice draft={restoredDraft} />
        {project && (
          <ProjectChooser
            projects={projects}
            project={project}
            selectedItems={selectedItems}
            onChange={setProjectId}
          />
        )}
        {projectsQuery.data || projectsQuery.error ? (
          <WorkChooser
            items={project?.items ?? []}
            selectedItems={selectedItems}
            picker={picker}
            onToggle={toggleItem}
          />
        ) : (
          <SkeletonGroup>
            <Skeleton className="h-11 w-1/2" />
            <Skeleton className="h-36 rounded-thumbnail" />
          </SkeletonGroup>
        )}
        <FormTextField
          control={form.control}
          name="note"
          rules={{
            validate: (note) =>
              validateText(note, SUBMISSION_LIMITS.note) &&
              t('submissions.form.noteTooLong', { max: SUBMISSION_LIMITS.note.max }),
          }}
          label={t('submissions.form.note')}
          placeholder={t('submissions.form.notePlaceholder')}
          multiline
        />
      </FormScrollView>
      <BottomBar className="gap-2.5 pt-2.5">
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon icon={Lock} size={14} color="muted-foreground" />
          <Text variant="badge" color="muted-foreground" className="shrink font-normal">
            {t('submissions.form.privacy', { count })}
          </Text>
        </View>
        <ErrorNotice error={submitAction.error} />
        <Button
          icon={count > 0 ? Send : undefined}
          label={t('submissions.form.submit', { count })}
          isDisabled={count === 0}
          isLoading={submitAction.isPending || picker.preparingCount > 0}
          onPress={submitAction.run}
        />
      </BottomBar>
      <FilePickerSheets picker={picker} title={t('projects.work.add')} />
    </Screen>
  );
}
