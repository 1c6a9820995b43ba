import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickedFile } from '@/device/pickers';
import { Spinner } from '../ui/Spinner';

/** Shows a picked file while it waits for its conversion. */
export function PreparingTile({ file }: { file: PickedFile }): ReactElement {
  return (
    <View className="aspect-[4/5] overflow-hidden rounded-thumbnail border border-border bg-muted">
      {file.mime.startsWith('image/') && (
        <Image
          source={file.uri}
          cachePolicy="none"
          // Otherwise iOS decodes every photo of the batch at full size.
          enforceEarlyResizing
          accessible={false}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="absolute inset-0 items-center justify-center bg-scrim">
        <Spinner color="on-media" />
      </View>
    </View>
  );
}
