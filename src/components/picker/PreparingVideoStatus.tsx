import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import type { FilePicker } from './use-file-picker';

/** The system's picker closes before it has exported the video, and reports neither that nor progress. */
export function PreparingVideoStatus({ picker }: { picker: FilePicker }): ReactElement | null {
  const { t } = useTranslation();
  const isBusy = picker.isPicking || picker.preparingCount > 0;
  if (!isBusy || !picker.kinds.includes('video')) return null;

  return (
    <View aria-live="polite" className="w-full flex-row items-center gap-2 px-1 py-2">
      <Spinner />
      <Text variant="caption" color="muted-foreground" className="flex-1">
        {t('picker.preparingVideo')}
      </Text>
    </View>
  );
}
