import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useEditorForm, type EditorForm } from '@/components/forms/use-editor-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Course, Module } from '@/services/generated/api';
import { normalizeLine } from '@server/http/validation.rules';
import { getModuleDraftId } from '../draft-ids';
import { pickChangedFields } from '../pick-changed-fields';
import { createModule, updateModule } from '../queries/modules.mutations';

export function useModuleForm(
  course: Course,
  module?: Module,
): EditorForm<Pick<Module, 'title' | 'summary'>> {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const [id] = useState(() => module?.id ?? randomUUID());
  const courseId = course.id;

  return useEditorForm({
    draftId: getModuleDraftId(courseId, module?.id),
    savedValues: { title: module?.title ?? '', summary: module?.summary ?? '' },
    enqueueEdit(values, changedValues) {
      const fields = { title: normalizeLine(values.title), summary: values.summary.trim() };
      const changes = pickChangedFields(fields, changedValues);
      return module
        ? enqueueMutation(updateModule, {
            id,
            courseId,
            title: fields.title,
            changes,
            expectedValues: { title: module.title, summary: module.summary },
          })
        : enqueueMutation(createModule, {
            id,
            courseId,
            ...fields,
            moduleCount: course.moduleCount + 1,
          });
    },
    onSaved: () =>
      navigation.dispatch(StackActions.popTo('CourseEditor', { courseId, moduleId: id })),
  });
}
