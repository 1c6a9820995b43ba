import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useRef } from 'react';
import { useEditorForm, type EditorForm } from '@/components/forms/use-editor-form';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Course } from '@/services/generated/api';
import { MODULE_LIMITS } from '@server/features/modules/modules.rules';
import { validateText } from '@server/http/validation.rules';
import { getOutlineDraftId } from '../draft-ids';
import { createModule } from '../queries/modules.mutations';
import { parseOutline } from './parse-outline';

export const MAX_MODULE_COUNT = 100;

/** Returns the message for the first fault of the outline in `text`. */
export function validateOutline(text: string): string | undefined {
  const { modules } = parseOutline(text);
  if (modules.length === 0) return t('staff.outline.required');
  if (modules.length > MAX_MODULE_COUNT) {
    return t('staff.outline.tooMany', { moduleCount: modules.length, max: MAX_MODULE_COUNT });
  }
  for (const field of ['title', 'summary'] as const) {
    const { max } = MODULE_LIMITS[field];
    const index = modules.findIndex((module) => validateText(module[field], { max }));
    if (index !== -1) return t(`staff.outline.tooLong.${field}`, { number: index + 1, max });
  }
  return undefined;
}

export function useOutlineForm(course: Course): EditorForm<{ text: string }> {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  // After a failed write, the next attempt continues with the first module that is not queued.
  const queuedCountRef = useRef(0);

  return useEditorForm({
    draftId: getOutlineDraftId(course.id),
    savedValues: { text: '' },
    parseValues: (values) => values,
    async enqueueEdit(_edit, { text }) {
      const modules = parseOutline(text).modules.slice(queuedCountRef.current);
      for (const [index, module] of modules.entries()) {
        const moduleCount = course.moduleCount + index + 1;
        const payload = { ...module, id: randomUUID(), courseId: course.id, moduleCount };
        if (!(await enqueueMutation(createModule, payload))) return false;
        queuedCountRef.current += 1;
      }
      return true;
    },
    onSaved: () => navigation.goBack(),
  });
}
