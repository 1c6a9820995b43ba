import { NavigationContainerRefContext } from '@react-navigation/native';
import { t } from 'i18next';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Permission } from '@/device/permissions';
import type { PickedFile } from '@/device/pickers';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { logFailure } from '@/lib/logger';
import { useSession } from '@/session/session-context';
import type { FileRefusal } from './enqueue-picked-file';
import { runRecoverableStep, subscribeToRecoveredFiles } from './picker-recovery';
import { launchSource, listSources, type FileFilter, type PickerSource } from './picker-sources';
import { useFileImport, type FileImportOptions } from './use-file-import';

interface FilePickerOptions extends FileImportOptions {
  /**
   * Names what the files are for, such as `project/<id>`, and must be the same after a restart. If
   * the app ends during a pick or an import, this screen opens again and `onFile` gets the rest.
   */
  target: string;
}

type PickerSheet =
  | { name: 'sources' }
  | { name: 'permission'; permission: Permission }
  | { name: 'refusals'; refusals: FileRefusal[] };

export interface FilePicker extends FileFilter {
  target: string;
  /** Opens the sheet of sources, or the document picker when that is the only source. */
  openPicker(): void;
  pickFromSource(source: PickerSource): Promise<void>;
  startImport(files: PickedFile[]): void;
  /** The system's picker is open, or is still exporting or copying the selection. */
  isPicking: boolean;
  /** The chosen files that have not reached `onFile` yet. */
  preparingFiles: PickedFile[];
  preparingCount: number;
  sheet: PickerSheet | null;
  closeSheet(): void;
}

function summarizeRefusals(refusals: FileRefusal[]): string {
  return t('picker.refusalSummary', {
    names: refusals.map(({ name }) => name).join(', '),
    reason: [...new Set(refusals.map(({ reason }) => reason))].join(' '),
  });
}

/** Picks, converts and queues files for upload. Render `<FilePickerSheets>` with the result. */
export function useFilePicker({ target, ...options }: FilePickerOptions): FilePicker {
  const { purpose, kinds, limit } = options;
  const session = useSession();
  const showToast = useToast();
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { importFiles, preparingFiles } = useFileImport(options);
  const [sheet, setSheet] = useState<PickerSheet | null>(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function addFiles(files: PickedFile[]): Promise<void> {
    const refusals = await importFiles(files);
    if (refusals.length === 0) return;
    // An import outlasts its screen, which then cannot open a sheet.
    if (isMountedRef.current) setSheet({ name: 'refusals', refusals });
    else showToast({ message: summarizeRefusals(refusals) });
  }

  function reportFailure(error: unknown): void {
    logFailure('pick files', error);
    showToast({ message: t('picker.failed') });
  }

  /** Returns at once, so that the next photo can be taken while this one is converted. */
  function startImport(files: PickedFile[]): void {
    const step = { target, navigationState: rootNavigation?.getRootState(), files };
    runRecoverableStep(session, step, () => addFiles(files)).catch(reportFailure);
  }

  async function pickFiles(source: PickerSource): Promise<void> {
    const { permissions, pickers } = session.device;
    if (source !== 'files' && !(await permissions.requestPermission(source))) {
      setSheet({ name: 'permission', permission: source });
      return;
    }
    setSheet(null);
    const launch = {
      target,
      navigationState: rootNavigation?.getRootState(),
      cameraOpenedAt: source === 'camera' ? Date.now() : undefined,
    };
    const files = await runRecoverableStep(session, launch, () =>
      launchSource(pickers, source, { purpose, kinds, isMultiple: limit !== undefined }),
    );
    startImport(files);
  }

  const pickAction = useAsyncAction((source: PickerSource) =>
    pickFiles(source).catch(reportFailure),
  );

  const onRecoveredFiles = useEffectEvent(addFiles);
  useEffect(
    () => subscribeToRecoveredFiles(session, target, (files) => onRecoveredFiles(files)),
    [session, target],
  );

  return {
    target,
    purpose,
    kinds,
    startImport,
    isPicking: pickAction.isPending,
    preparingFiles,
    preparingCount: preparingFiles.length,
    sheet,
    openPicker() {
      if (limit && limit.remainingCount <= 0) showToast({ message: limit.message });
      else if (listSources(kinds).length > 1) setSheet({ name: 'sources' });
      else void pickAction.run('files');
    },
    pickFromSource: pickAction.run,
    closeSheet: () => setSheet(null),
  };
}
