import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRunning } from '@/offline/downloads/download-state';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import { useDownloadState } from '@/queries/downloads/downloads';
import { useDownloadActions } from '@/queries/downloads/downloads.commands';
import { SpringPressable } from '../ui/SpringPressable';
import { DownloadIndicator } from './DownloadIndicator';
import { DownloadSheet } from './DownloadSheet';

export function DownloadButton({ target }: { target: DownloadTarget }): ReactElement {
  const { t } = useTranslation();
  const { kind, title } = target;
  const state = useDownloadState(target);
  const { startDownload, pauseDownload } = useDownloadActions(target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  function selectAction(): { label: string; onPress(): void } {
    if (isRunning(state)) {
      return { label: t('downloads.label.pause', { title }), onPress: pauseDownload };
    }
    if (state === 'notDownloaded') {
      // A material's row already shows its size.
      const onPress = kind === 'material' ? startDownload : openSheet;
      return { label: t('downloads.label.download', { title }), onPress };
    }
    const label = t('downloads.label.options', { title, state: t(`downloads.state.${state}`) });
    return { label, onPress: openSheet };
  }
  const { label, onPress } = selectAction();

  return (
    <>
      <SpringPressable
        aria-label={label}
        onPress={onPress}
        surfaceClassName="h-11 w-11 items-center justify-center"
      >
        <DownloadIndicator target={target} state={state} />
      </SpringPressable>
      <DownloadSheet target={target} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
