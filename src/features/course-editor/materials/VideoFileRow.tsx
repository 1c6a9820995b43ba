import Captions from 'lucide-react-native/icons/captions';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { useFilePicker } from '@/components/picker/use-file-picker';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { updateVideoField } from '@/queries/courses/videos.mutations';
import { useUpload } from '@/queries/files/uploads';
import { UploadButtons } from '../components/UploadButtons';
import { UploadCaption } from '../components/UploadCaption';
import type { FileProps } from './FilePreview';

const FIELDS = {
  captionsKey: { icon: Captions, tone: 'interior', purpose: 'captions', kind: 'captions' },
  posterKey: { icon: ImageIcon, tone: 'fashion', purpose: 'cover', kind: 'image' },
} as const;

/** A file that accompanies a video. A change is queued as soon as it is chosen. */
export function VideoFileRow({
  courseId,
  material,
  field,
}: FileProps & { field: keyof typeof FIELDS }): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { icon, tone, purpose, kind } = FIELDS[field];
  const { id, moduleId, title } = material;
  const savedKey = material[field] ?? null;
  const upload = useUpload(savedKey);
  const texts = t(`video.editor.${field}`, { returnObjects: true });
  const pickLabel = savedKey ? texts.replace : texts.add;
  const leading = <IconTile icon={icon} tone={tone} />;

  function saveKey(fileKey: string | null): Promise<boolean> {
    setIsRemoving(false);
    const edit = { changes: { [field]: fileKey }, expectedValues: { [field]: savedKey } };
    return enqueueMutation(updateVideoField, { ...edit, id, courseId, moduleId, title, field });
  }

  const picker = useFilePicker({
    target: `material/${id}/${field}`,
    purpose,
    kinds: [kind],
    onFile: ({ fileKey }) => saveKey(fileKey),
  });

  return (
    <>
      {upload ? (
        <ListRow title={upload.name} leading={leading} control={<UploadButtons upload={upload} />}>
          <UploadCaption fileKey={savedKey} />
        </ListRow>
      ) : (
        <ListRow
          title={pickLabel}
          subtitle={texts.hint}
          leading={leading}
          hasChevron={!savedKey}
          control={
            savedKey && (
              <IconButton
                variant="plain"
                icon={Trash}
                label={texts.remove}
                onPress={() => setIsRemoving(true)}
              />
            )
          }
          onPress={picker.openPicker}
        />
      )}
      <FilePickerSheets picker={picker} title={pickLabel} />
      <ConfirmSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={texts.removeTitle}
        description={texts.removal}
        confirmLabel={texts.remove}
        onConfirm={() => saveKey(null)}
      />
    </>
  );
}
