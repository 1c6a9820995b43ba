import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { useAutosaveForm } from '@/hooks/use-autosave-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useProject } from '@/queries/projects/projects';
import { updateProject } from '@/queries/projects/projects.mutations';
import type { Project } from '@/services/generated/api';
import { PROJECT_LIMITS } from '@server/features/projects/projects.rules';
import { normalizeLine, validateLine } from '@server/http/validation.rules';
import { ProjectFallback } from './components/ProjectFallback';
import { ProjectFields } from './components/ProjectFields';

function DetailsEditor({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const { id, title, description, discipline, courseId } = project;
  const form = useAutosaveForm({
    savedValues: { title, description: description ?? '', discipline, courseId },
    parseValues: (values, baseValues) => ({
      ...values,
      title: validateLine(values.title, PROJECT_LIMITS.title)
        ? baseValues.title
        : normalizeLine(values.title),
      description: values.description.trim() || null,
    }),
    enqueueEdit: (edit) => enqueueMutation(updateProject, { id, title, ...edit }),
  });

  return (
    <Screen>
      <ScreenHeader title={t('projects.detailsTitle')} subtitle={t('projects.autosaveHint')} />
      <FormScrollView>
        <ProjectFields form={form} />
      </FormScrollView>
      <BottomBar>
        <Button label={t('common.done')} onPress={form.handleSubmit(navigation.goBack)} />
      </BottomBar>
    </Screen>
  );
}

export function ProjectDetailsScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  const query = useProject(route.params.projectId);
  return query.data ? <DetailsEditor project={query.data} /> : <ProjectFallback query={query} />;
}
