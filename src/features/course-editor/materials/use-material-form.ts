import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useEditorForm, type EditorForm } from '@/components/forms/use-editor-form';
import { isCopiedBy } from '@/offline/mutations/mutation-relations';
import { useEnqueueMutation, useReplaceCreation } from '@/queries/core/use-mutation-queue';
import type { Course, Material, MaterialType, Module } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { normalizeLinkUrl } from '@server/features/materials/links.rules';
import { normalizeMarkdown } from '@server/features/materials/markdown.rules';
import { getSourceFileKeys, type MaterialSource } from '@server/features/materials/materials.rules';
import { normalizeLine } from '@server/http/validation.rules';
import { getMaterialDraftId } from '../draft-ids';
import { listBodyUploadKeys } from '../lessons/body-uploads';
import {
  createMaterial,
  renameMaterial,
  replaceMaterialSource,
} from '../queries/materials.mutations';

export interface MaterialFormProps {
  course: Course;
  module: Module;
  type: MaterialType;
  /** Undefined for a new material. */
  material?: Material;
}

export interface MaterialValues {
  title: string;
  url: string;
  body: string;
}

function parseValues({ title, url, body }: MaterialValues): MaterialValues {
  return {
    title: normalizeLine(title),
    url: normalizeLinkUrl(url) ?? url,
    body: normalizeMarkdown(body),
  };
}

function getSource({ url, body }: Partial<MaterialValues>): Partial<MaterialSource> | null {
  if (url) return { url };
  return body ? { body } : null;
}

/** True if the creation of material `id` waits for an upload that neither `source` nor a copy uses. */
function hasObsoleteCreation(
  { mutationQueue, uploadQueue }: Session,
  id: string,
  source: Partial<MaterialSource>,
): boolean {
  const uploads = uploadQueue.store.getState();
  const usedKeys = getSourceFileKeys(source);
  const isObsolete = (fileKey: string): boolean =>
    !usedKeys.includes(fileKey) && fileKey in uploads && uploads[fileKey]?.status !== 'uploaded';
  const edits = mutationQueue.listMutations();
  const creation = edits.find(
    ({ recordId, fileKeys }) => recordId === id && fileKeys.some(isObsolete),
  );
  if (!creation) return false;
  return creation.errorCode !== null || !edits.some((edit) => isCopiedBy(creation, edit));
}

export function useMaterialForm({
  module,
  type,
  material,
}: MaterialFormProps): EditorForm<MaterialValues> {
  const navigation = useNavigation();
  const session = useSession();
  const enqueueMutation = useEnqueueMutation();
  const replaceCreation = useReplaceCreation();
  const [id] = useState(() => material?.id ?? randomUUID());

  return useEditorForm({
    draftId: getMaterialDraftId(module.id, type, material?.id),
    savedValues: {
      title: material?.title ?? '',
      url: material?.url ?? '',
      body: material?.body ?? '',
    },
    parseValues,
    async enqueueEdit({ changes, expectedValues }, { title }) {
      const edit = { id, courseId: module.courseId, moduleId: module.id, title };
      const source = getSource(changes);
      if (source && !material) return enqueueMutation(createMaterial, { ...edit, type, source });
      if (source && hasObsoleteCreation(session, id, source))
        return replaceCreation(createMaterial, { ...edit, type, source });
      const renaming = { ...edit, changes: { title }, expectedValues };
      if (changes.title && !(await enqueueMutation(renameMaterial, renaming))) return false;
      return (
        !source ||
        enqueueMutation(replaceMaterialSource, { ...edit, changes: source, expectedValues })
      );
    },
    onSaved: navigation.goBack,
    listFileKeys: ({ body }) => listBodyUploadKeys(session, body),
  });
}
