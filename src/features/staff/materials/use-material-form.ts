import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  createMaterial,
  renameMaterial,
  replaceMaterialSource,
} from '@/queries/materials.mutations';
import { useEnqueueMutation } from '@/queries/use-mutation-queue';
import type { Course, Material, MaterialType, Module } from '@/services/generated/api';
import { normalizeLinkUrl } from '@server/features/materials/links.rules';
import { normalizeMarkdown } from '@server/features/materials/markdown.rules';
import type { MaterialSource } from '@server/features/materials/materials.rules';
import { useEditorForm, type EditorForm } from '../hooks/use-editor-form';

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

function parseSource({ url, body }: Partial<MaterialValues>): Partial<MaterialSource> | null {
  if (url) return { url: normalizeLinkUrl(url) };
  return body ? { body: normalizeMarkdown(body) } : null;
}

export function useMaterialForm({
  module,
  type,
  material,
}: MaterialFormProps): EditorForm<MaterialValues> {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const [id] = useState(() => material?.id ?? randomUUID());

  return useEditorForm({
    draftId: material ? `material/${id}` : `module/${module.id}/new-${type}`,
    savedValues: {
      title: material?.title ?? '',
      url: material?.url ?? '',
      body: material?.body ?? '',
    },
    async enqueueEdit({ title }, changedValues) {
      const edit = { id, courseId: module.courseId, moduleId: module.id, title: title.trim() };
      const source = parseSource(changedValues);
      if (source && !material) return enqueueMutation(createMaterial, { ...edit, type, source });
      if (changedValues.title && !(await enqueueMutation(renameMaterial, edit))) return false;
      return !source || enqueueMutation(replaceMaterialSource, { ...edit, source });
    },
    onSaved: navigation.goBack,
  });
}
