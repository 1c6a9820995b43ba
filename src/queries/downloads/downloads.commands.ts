import { useCallback } from 'react';
import { useErrorToast } from '@/hooks/use-error-toast';
import type { DownloadCommands } from '@/offline/downloads/download-commands';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import { useSession } from '@/session/session-context';

type RunCommand = (command: (queue: DownloadCommands) => Promise<void>) => void;

interface DownloadActions {
  /** A single material starts on any network; a module or course follows the Wi-Fi preference. */
  startDownload(): void;
  startOnCellular(): void;
  pauseDownload(): void;
  resumeDownload(): void;
  cancelDownload(): void;
  removeDownload(): void;
}

/** Runs a command of the download queue, and shows a toast when it cannot be stored. */
export function useDownloadCommand(): RunCommand {
  const { downloadQueue } = useSession();
  const showError = useErrorToast();
  return useCallback(
    (command) => {
      command(downloadQueue).catch(showError);
    },
    [downloadQueue, showError],
  );
}

export function useDownloadActions(target: DownloadTarget): DownloadActions {
  const runCommand = useDownloadCommand();
  const materialIds = target.sources.map(({ id }) => id);
  const enqueueTarget = (allowsCellular: boolean): void =>
    runCommand((queue) => queue.enqueueDownloads(target, { allowsCellular }));

  return {
    startDownload: () => enqueueTarget(target.kind === 'material'),
    startOnCellular: () => enqueueTarget(true),
    pauseDownload: () => runCommand((queue) => queue.pauseDownloads(materialIds)),
    resumeDownload: () => runCommand((queue) => queue.resumeDownloads(materialIds)),
    cancelDownload: () => runCommand((queue) => queue.cancelDownloads(target)),
    removeDownload: () => runCommand((queue) => queue.removeDownloads(target)),
  };
}
