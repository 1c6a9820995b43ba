import { useCallback } from 'react';
import { useErrorToast } from '@/hooks/use-error-toast';
import type { DownloadCommands } from '@/offline/downloads/download-commands';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import { useSession } from '@/session/session-context';
import { useIsCellularRestricted } from './use-is-cellular-restricted';

type RunCommand = (command: (queue: DownloadCommands) => Promise<void>) => void;

interface DownloadActions {
  /** A single material starts on the current network; a module or course follows the Wi-Fi preference. */
  startDownload(): void;
  startOnCellular(): void;
  pauseDownload(): void;
  /** Unlike `startDownload`, leaves the cancelled materials of a module or course out. */
  resumeDownload(): void;
  resumeOnCellular(): void;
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
  const resumeTarget = (allowsCellular: boolean): void =>
    runCommand(async (queue) => {
      if (allowsCellular) await queue.allowCellular(materialIds);
      await queue.resumeDownloads(materialIds);
    });
  // A request made on Wi-Fi or offline is no consent to mobile data.
  const hasCellularConsent = useIsCellularRestricted() && target.kind === 'material';

  return {
    startDownload: () => enqueueTarget(hasCellularConsent),
    startOnCellular: () => enqueueTarget(true),
    pauseDownload: () => runCommand((queue) => queue.pauseDownloads(materialIds)),
    resumeDownload: () => resumeTarget(hasCellularConsent),
    resumeOnCellular: () => resumeTarget(true),
    cancelDownload: () => runCommand((queue) => queue.cancelDownloads(target)),
    removeDownload: () => runCommand((queue) => queue.removeDownloads(target)),
  };
}
