import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { useFormAutosave } from '@/hooks/use-form-autosave';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useProject } from '@/queries/projects/projects';
import { updateProject } from '@/queries/projects/projects.mutations';
import type { Project } from '@/services/generated/api';
import { PROJECT_LIMITS } from '@server/features/projects/projects.rules';
import { normalizeLine, validateLine } from '@server/http/validation.rules';
import { ProjectFallback } from './components/ProjectFallback';
import { ProjectFields, type ProjectValues } from './components/ProjectFields';

function DetailsEditor({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const [{ id, title, description, discipline, courseId }] = useState(project);
  const form = useForm<ProjectValues>({
    mode: 'onChange',
    defaultValues: { title, description: description ?? '', discipline, courseId },
  });

  useFormAutosave(form, (changes) => {
    const typedTitle = normalizeLine(changes.title ?? '');
    // While the field is invalid, the project has the title that the screen opened with.
    const newTitle = validateLine(typedTitle, PROJECT_LIMITS.title) ? title : typedTitle;
    return enqueueMutation(updateProject, {
      id,
      title,
      changes: changes.title === undefined ? changes : { ...changes, title: newTitle },
      expectedValues: { ...project, items: undefined },
    });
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
