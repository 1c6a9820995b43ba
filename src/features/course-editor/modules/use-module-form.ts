import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useEditorForm, type EditorForm } from '@/components/forms/use-editor-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Course, Module } from '@/services/generated/api';
import { normalizeLine } from '@server/http/validation.rules';
import { getModuleDraftId } from '../draft-ids';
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
    parseValues: ({ title, summary }) => ({ title: normalizeLine(title), summary: summary.trim() }),
    enqueueEdit(edit, fields) {
      return module
        ? enqueueMutation(updateModule, { id, courseId, title: fields.title, ...edit })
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
