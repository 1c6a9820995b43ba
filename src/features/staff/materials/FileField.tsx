import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MaterialIcon } from '@/components/MaterialIcon';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { useFilePicker } from '@/components/picker/use-file-picker';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { describeMaterial } from '@/lib/describe-material';
import { formatBytes } from '@/lib/format-bytes';
import { replaceMaterialSource } from '@/queries/materials.mutations';
import { useUpload } from '@/queries/uploads';
import { useEnqueueMutation } from '@/queries/use-mutation-queue';
import type { Material } from '@/services/generated/api';
import { UploadButtons } from '../components/UploadButtons';
import { UploadCaption } from '../components/UploadCaption';

/** A material's file. A replacement is queued as soon as it is chosen. */
export function FileField({
  courseId,
  material,
}: {
  courseId: string;
  material: Material;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const { id, moduleId, title, type, sizeBytes } = material;
  const upload = useUpload(material.fileKey);
  const picker = useFilePicker({
    target: `material/${id}/file`,
    purpose: 'material',
    kinds: [type === 'video' ? type : 'pdf'],
    onFile: ({ fileKey }) =>
      enqueueMutation(replaceMaterialSource, {
        id,
        courseId,
        moduleId,
        title,
        source: { fileKey },
      }),
  });

  return (
    <Field label={t('staff.material.file')} hint={t('staff.material.replaceHint')}>
      <ListGroup>
        {upload ? (
          <ListRow
            title={upload.name}
            leading={<MaterialIcon type={type} />}
            control={<UploadButtons upload={upload} />}
          >
            <UploadCaption fileKey={material.fileKey} />
          </ListRow>
        ) : (
          <ListRow
            title={describeMaterial(material)}
            subtitle={sizeBytes ? formatBytes(sizeBytes) : undefined}
            leading={<MaterialIcon type={type} />}
            hasChevron
            onPress={() => navigation.navigate('Material', { courseId, materialId: id })}
          />
        )}
        {!upload && (
          <Button
            variant="tinted"
            size="small"
            icon={Upload}
            label={t('staff.material.replaceFile')}
            isLoading={picker.preparingCount > 0}
            onPress={picker.openPicker}
            className="m-3"
          />
        )}
      </ListGroup>
      <FilePickerSheets picker={picker} title={t('staff.material.replaceFile')} />
    </Field>
  );
}
