import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PickedFile } from '@/device/pickers';
import { createFailureLogger } from '@/lib/logger';
import { useSession } from '@/session/session-context';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { getRecoveredPhotoId } from './picker-recovery';
import type { FilePicker } from './use-file-picker';

/** A dismissed sheet keeps the photo, and asks again when its screen next opens. */
export function RecoveredPhotoSheet({ picker }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation();
  const { device, userPreferences } = useSession();
  const recordId = getRecoveredPhotoId(picker.target);
  const record = useStore(userPreferences.store, (records) => records[recordId]);
  const photo = record?.value as PickedFile | undefined;
  const [isDismissed, setIsDismissed] = useState(false);

  function resolvePhoto(isAccepted: boolean): void {
    if (!photo || isDismissed) return;
    setIsDismissed(true);
    if (isAccepted) picker.startImport([photo]);
    else device.pickers.deleteFile(photo.uri).catch(createFailureLogger('delete a picked file'));
    userPreferences
      .removeRecords([recordId])
      .catch(createFailureLogger('remove a recovered photo'));
  }

  return (
    <Sheet
      isOpen={photo !== undefined && !isDismissed}
      onClose={() => setIsDismissed(true)}
      title={t('picker.recovered.title')}
    >
      <View className="aspect-[4/3] overflow-hidden rounded-thumbnail bg-muted">
        <Image
          source={photo?.uri}
          contentFit="contain"
          cachePolicy="none"
          accessibilityLabel={t('picker.photoName')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Text color="muted-foreground">{t('picker.recovered.description')}</Text>
      <View className="gap-3">
        <Button label={t('picker.recovered.add')} onPress={() => resolvePhoto(true)} />
        <Button
          variant="outline"
          label={t('picker.recovered.discard')}
          onPress={() => resolvePhoto(false)}
        />
      </View>
    </Sheet>
  );
}
