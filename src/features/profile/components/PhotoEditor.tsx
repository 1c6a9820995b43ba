import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { useFilePicker } from '@/components/picker/use-file-picker';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { setProfilePhoto } from '@/queries/profile/profile.mutations';
import type { User } from '@/services/generated/api';
import { PhotoUploadStatus } from './PhotoUploadStatus';

/** A chosen photo is queued at once, without the form's Save. */
export function PhotoEditor({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const savePhoto = (photoKey: string | null): Promise<boolean> =>
    enqueueMutation(setProfilePhoto, {
      changes: { photoKey },
      expectedValues: { photoKey: user.photoKey },
    });
  const picker = useFilePicker({
    target: 'profile-photo',
    purpose: 'photo',
    kinds: ['image'],
    onFile: ({ fileKey }) => savePhoto(fileKey),
  });
  const removeAction = {
    label: t('profile.photo.remove'),
    icon: Trash,
    isDestructive: true,
    onPress: () => setIsRemovalOpen(true),
  };

  function removePhoto(): void {
    setIsRemovalOpen(false);
    void savePhoto(null);
  }

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-4">
        <Avatar person={user} size={76} hasRing />
        <Button
          variant="tinted"
          size="small"
          icon={Camera}
          label={t(user.photoKey ? 'profile.photo.change' : 'profile.photo.add')}
          isLoading={picker.preparingCount > 0}
          onPress={picker.openPicker}
        />
      </View>
      {user.photoKey ? <PhotoUploadStatus fileKey={user.photoKey} /> : null}
      <FilePickerSheets
        picker={picker}
        title={t('profile.photo.title')}
        extraActions={user.photoKey ? [removeAction] : []}
      />
      <ConfirmSheet
        isOpen={isRemovalOpen}
        onClose={() => setIsRemovalOpen(false)}
        title={t('profile.photo.removeTitle')}
        description={t('profile.photo.removeDescription')}
        confirmLabel={t('common.remove')}
        onConfirm={removePhoto}
      />
    </View>
  );
}
