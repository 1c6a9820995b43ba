import type { NavigationState, PartialState } from '@react-navigation/native';
import type { PickedFile } from '@/device/pickers';
import type { Session } from '@/offline/session';

// Android can end the app while the camera is open, and delivers the photo at the next start.

const LAUNCH_ID = 'picker/launch';

interface PickerLaunch {
  target: string;
  navigationState: NavigationState | undefined;
}

function getFilesId(target: string): string {
  return `picker/files/${target}`;
}

/** Keeps `launch` in storage for as long as `openPicker` runs. */
export async function runRecoverablePicker(
  { userPreferences }: Session,
  launch: PickerLaunch,
  openPicker: () => Promise<PickedFile[]>,
): Promise<PickedFile[]> {
  // On a full disk the picker still opens, and the refusal then says how much space is needed.
  await userPreferences.putRecord({ id: LAUNCH_ID, value: launch }).catch(console.warn);
  return openPicker().finally(() => userPreferences.removeRecords([LAUNCH_ID]).catch(console.warn));
}

/** Stores the files of an interrupted picker for its target. Returns the screens that were open. */
export async function recoverPickedFiles({
  device,
  userPreferences,
}: Session): Promise<PartialState<NavigationState> | undefined> {
  const launch = userPreferences.getRecord(LAUNCH_ID)?.value as PickerLaunch | undefined;
  if (!launch) return undefined;

  const files = await device.pickers.recoverFiles();
  if (files.length > 0)
    await userPreferences.putRecord({ id: getFilesId(launch.target), value: files });
  await userPreferences.removeRecords([LAUNCH_ID]);
  if (files.length === 0 || !launch.navigationState) return undefined;
  // Only the routes: the stored `key` names a navigator of the previous process.
  return { routes: launch.navigationState.routes } as PartialState<NavigationState>;
}

/** Passes the recovered files of `target` to `onFiles` once. Returns a function that unsubscribes. */
export function subscribeToRecoveredFiles(
  { userPreferences }: Session,
  target: string,
  onFiles: (files: PickedFile[]) => Promise<void>,
): () => void {
  const id = getFilesId(target);
  const unsubscribe = userPreferences.store.subscribe(deliverFiles);

  function deliverFiles(): void {
    const files = userPreferences.getRecord(id)?.value as PickedFile[] | undefined;
    if (!files) return;
    unsubscribe();
    userPreferences
      .removeRecords([id])
      .then(() => onFiles(files))
      .catch(console.warn);
  }

  deliverFiles();
  return unsubscribe;
}
