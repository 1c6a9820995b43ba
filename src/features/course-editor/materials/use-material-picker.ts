import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useFilePicker, type FilePicker } from '@/components/picker/use-file-picker';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useSession } from '@/session/session-context';
import { createMaterial, type MaterialParents } from '../queries/materials.mutations';
import { createFileSource } from './create-file-source';
import { getFileTitle } from './file-title';

const MAX_FILE_COUNT = 20;

/** Adds each chosen file to the module at once, titled after the file. */
export function useMaterialPicker(parents: MaterialParents, type: 'pdf' | 'video'): FilePicker {
  const { t } = useTranslation();
  const session = useSession();
  const enqueueMutation = useEnqueueMutation();
  return useFilePicker({
    target: `module/${parents.moduleId}/${type}`,
    purpose: 'material',
    kinds: [type],
    limit: {
      remainingCount: MAX_FILE_COUNT,
      message: t('staff.material.tooManyFiles', { max: MAX_FILE_COUNT }),
    },
    onFile: async ({ fileKey, name }) =>
      enqueueMutation(createMaterial, {
        ...parents,
        id: randomUUID(),
        type,
        title: getFileTitle(name),
        source: await createFileSource(session, fileKey),
      }),
  });
}
