import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { createProject } from '@/queries/projects/projects.mutations';
import type { Dashboard, Discipline } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { normalizeLine } from '@server/http/validation.rules';
import { ProjectFields, type ProjectValues } from './components/ProjectFields';

function getDefaultDiscipline(
  dashboard: Dashboard | undefined,
  courseId: string | null,
): Discipline {
  const course = dashboard?.enrollments.find(
    (enrollment) => enrollment.courseId === courseId,
  )?.course;
  if (course) return course.discipline;
  return dashboard?.profile.programmeInterest === 'interior' ? 'interior' : 'fashion';
}

export function NewProjectScreen({
  route,
}: StaticScreenProps<{ courseId?: string }>): ReactElement {
  const { courseId = null } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const enqueueMutation = useEnqueueMutation();
  const discipline = getDefaultDiscipline(useDashboard().data, courseId);
  const { form, restoredDraft, clearDraft } = useDraftForm<ProjectValues>(
    `new-project/${courseId}`,
    {
      title: '',
      description: '',
      discipline,
      courseId,
    },
  );

  const submission = useFormSubmit(form, async ({ title, description, ...values }) => {
    const projectId = randomUUID();
    const isQueued =
      account &&
      (await enqueueMutation(createProject, {
        ...values,
        id: projectId,
        ownerId: account.id,
        title: normalizeLine(title),
        description: description.trim() || null,
        status: 'idea',
        updatedAt: new Date().toISOString(),
      }));
    if (!isQueued) return;
    await clearDraft();
    navigation.dispatch(StackActions.replace('Project', { projectId }));
  });

  return (
    <Screen>
      <ScreenHeader title={t('projects.newProject')} />
      <FormScrollView>
        <DraftNotice draft={restoredDraft} />
        <ProjectFields form={form} isTitleFocused />
      </FormScrollView>
      <BottomBar>
        <Button label={t('projects.create')} onPress={submission.run} />
      </BottomBar>
    </Screen>
  );
}
