import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MaterialIcon } from '@/components/MaterialIcon';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { PreparingVideoStatus } from '@/components/picker/PreparingVideoStatus';
import { useFilePicker } from '@/components/picker/use-file-picker';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useUpload } from '@/queries/files/uploads';
import { useSession } from '@/session/session-context';
import { UploadButtons } from '../components/UploadButtons';
import { UploadCaption } from '../components/UploadCaption';
import { useQueuedCreation } from '../hooks/use-queued-creation';
import { replaceMaterialSource } from '../queries/materials.mutations';
import { createFileSource } from './create-file-source';
import { FilePreview, type FileProps } from './FilePreview';

/** A material's file. A replacement is queued as soon as it is chosen. */
export function FileField({ courseId, material }: FileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const enqueueMutation = useEnqueueMutation();
  const { id, moduleId, title, type } = material;
  const isNew = useQueuedCreation(id) !== undefined;
  const upload = useUpload(material.fileKey);
  const picker = useFilePicker({
    target: `material/${id}/file`,
    purpose: 'material',
    kinds: [type === 'video' ? type : 'pdf'],
    onFile: async ({ fileKey }) =>
      enqueueMutation(replaceMaterialSource, {
        id,
        courseId,
        moduleId,
        title,
        changes: await createFileSource(session, fileKey),
        expectedValues: { fileKey: material.fileKey },
      }),
  });

  async function cancelUpload(): Promise<void> {
    // Cancelling its first file removes the material.
    if (isNew) navigation.goBack();
    await upload?.cancelUpload();
  }

  return (
    <Field
      label={t('staff.material.file')}
      hint={isNew ? undefined : t('staff.material.replaceHint')}
    >
      {upload ? (
        <ListGroup>
          <ListRow
            title={upload.name}
            leading={<MaterialIcon type={type} />}
            control={<UploadButtons upload={{ ...upload, cancelUpload }} />}
          >
            <UploadCaption fileKey={material.fileKey} />
          </ListRow>
        </ListGroup>
      ) : (
        <View className="gap-3">
          <FilePreview courseId={courseId} material={material} />
          <Button
            variant="tinted"
            size="small"
            icon={Upload}
            label={t('staff.material.replaceFile')}
            isLoading={picker.preparingCount > 0}
            onPress={picker.openPicker}
          />
          <PreparingVideoStatus picker={picker} />
        </View>
      )}
      <FilePickerSheets picker={picker} title={t('staff.material.replaceFile')} />
    </Field>
  );
}
