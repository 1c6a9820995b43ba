import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getChaptersDraftId } from '@/queries/courses/videos.mutations';
import type { CourseContent } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import {
  getCourseDraftId,
  getMaterialDraftId,
  getMilestoneDraftId,
  getModuleDraftId,
} from '../draft-ids';

function listForms(
  { course, modules, milestones }: CourseContent,
  detailsTitle: string,
): { draftId: string; title: string }[] {
  return [
    { draftId: getCourseDraftId(course.id), title: detailsTitle },
    ...modules.map(({ id, title }) => ({ draftId: getModuleDraftId(course.id, id), title })),
    ...modules
      .flatMap(({ materials }) => materials)
      .flatMap(({ id, moduleId, type, title }) => [
        { draftId: getMaterialDraftId(moduleId, type, id), title },
        { draftId: getChaptersDraftId(id), title },
      ]),
    ...milestones.map(({ id, title }) => ({ draftId: getMilestoneDraftId(course.id, id), title })),
  ];
}

/** The title of the first part of the course whose form has a draft. */
export function useUnsavedTitle(content: CourseContent | undefined): string | undefined {
  const { t } = useTranslation();
  const forms = content ? listForms(content, t('staff.editor.sections.details')) : [];
  return useStore(
    useSession().drafts.store,
    // Release 1.1.0 also stored drafts without values.
    (drafts) =>
      forms.find(({ draftId }) => Object.keys(drafts[draftId]?.values ?? {}).length > 0)?.title,
  );
}
