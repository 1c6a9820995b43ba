import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEditorForm, type EditorForm } from '@/components/forms/use-editor-form';
import { formatChapterText, parseChapterText } from '@/domain/chapter-text';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { getChaptersDraftId, updateVideoField } from '@/queries/courses/videos.mutations';
import type { Chapter, Material } from '@/services/generated/api';
import { CHAPTER_LIMITS } from '@server/features/materials/chapters.rules';

const MAX_QUOTED_LENGTH = 80;

interface ChapterValues {
  text: string;
}

function parseValues({ text }: ChapterValues): { chapters: Chapter[] | null } {
  const { chapters } = parseChapterText(text);
  return { chapters: chapters.length > 0 ? chapters : null };
}

/** Describes the first line of `text` that is not a chapter of `material`. */
export function validateChapterText(text: string, material: Material): string | undefined {
  const [error] = parseChapterText(text, material.durationSeconds).errors;
  if (!error) return undefined;
  return t(`video.editor.errors.${error.code}`, {
    lineNumber: error.lineNumber,
    line: error.line.slice(0, MAX_QUOTED_LENGTH),
    maxLength: CHAPTER_LIMITS.title.max,
    maxCount: CHAPTER_LIMITS.count.max,
  });
}

export function useChapterForm(courseId: string, material: Material): EditorForm<ChapterValues> {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const { id, moduleId, title, chapters } = material;
  return useEditorForm({
    draftId: getChaptersDraftId(id),
    savedValues: { text: formatChapterText(chapters ?? []) },
    parseValues,
    enqueueEdit: (edit) =>
      enqueueMutation(updateVideoField, {
        ...edit,
        id,
        courseId,
        moduleId,
        title,
        field: 'chapters',
      }),
    onSaved: navigation.goBack,
  });
}
