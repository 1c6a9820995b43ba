import type { NavigationState, PartialState } from '@react-navigation/native';
import type { PickedFile, Pickers } from '@/device/pickers';
import { createFailureLogger } from '@/lib/logger';
import { getNextSequence, sortBySequence } from '@/offline/sequence';
import type { Session } from '@/session/session';

// Android can end the app while the camera is open, and the photo is found at the next start.
// Either system can end it in the background, while picked files still wait for conversion.

const STEP_ID_PREFIX = 'picker/step/';

interface PickerStep {
  sequence: number;
  target: string;
  navigationState: NavigationState | undefined;
  /** The files that are being imported. Absent while the picker is open. */
  files?: PickedFile[];
  /** In epoch milliseconds. Present while the camera is open. */
  cameraOpenedAt?: number;
}

function getFilesId(target: string): string {
  return `picker/files/${target}`;
}

/** The record of a photo that the user may have rejected in the camera app, and so has to confirm. */
export function getRecoveredPhotoId(target: string): string {
  return `picker/photo/${target}`;
}

function getRecoveredFiles({ userPreferences }: Session, target: string): PickedFile[] {
  return (userPreferences.getRecord(getFilesId(target))?.value ?? []) as PickedFile[];
}

function listSteps({ userPreferences }: Session): PickerStep[] {
  const records = userPreferences.listRecords().filter(({ id }) => id.startsWith(STEP_ID_PREFIX));
  return sortBySequence(records.map(({ value }) => value as PickerStep));
}

/** Keeps `step` in storage for as long as `runStep` runs. */
export async function runRecoverableStep<Result>(
  session: Session,
  step: Omit<PickerStep, 'sequence'>,
  runStep: () => Promise<Result>,
): Promise<Result> {
  const { userPreferences } = session;
  const sequence = getNextSequence(listSteps(session));
  const id = STEP_ID_PREFIX + sequence;
  // On a full disk the picker still opens, and the refusal then states how much space is needed.
  await userPreferences
    .putRecord({ id, value: { ...step, sequence } })
    .catch(createFailureLogger('save the picker step'));
  return runStep().finally(() =>
    userPreferences.removeRecords([id]).catch(createFailureLogger('remove the picker step')),
  );
}

/** An import deletes each picked file that it has finished with. */
async function listRemainingFiles(pickers: Pickers, { files }: PickerStep): Promise<PickedFile[]> {
  if (!files) return pickers.recoverFiles();
  const results = await Promise.allSettled(files.map(({ uri }) => pickers.inspectFile(uri, 1)));
  return files.filter((_, index) => results[index]?.status === 'fulfilled');
}

/** Stores the files of each interrupted step for its target. Returns the screens that were open. */
export async function recoverPickedFiles(
  session: Session,
): Promise<PartialState<NavigationState> | undefined> {
  const { device, userPreferences } = session;
  let navigationState: NavigationState | undefined;

  for (const step of listSteps(session)) {
    const files = await listRemainingFiles(device.pickers, step);
    if (files.length > 0) {
      const value = [...getRecoveredFiles(session, step.target), ...files];
      await userPreferences.putRecord({ id: getFilesId(step.target), value });
      navigationState = step.navigationState;
    } else if (step.cameraOpenedAt) {
      const photo = await device.pickers.findCameraPhoto(step.cameraOpenedAt);
      if (photo) {
        await userPreferences.putRecord({ id: getRecoveredPhotoId(step.target), value: photo });
        navigationState = step.navigationState;
      }
    }
    await userPreferences.removeRecords([STEP_ID_PREFIX + step.sequence]);
  }
  // Only the routes: the stored `key` names a navigator of the previous process.
  return navigationState && ({ routes: navigationState.routes } as PartialState<NavigationState>);
}

/** Passes the recovered files of `target` to `onFiles` once. Returns a function that unsubscribes. */
export function subscribeToRecoveredFiles(
  session: Session,
  target: string,
  onFiles: (files: PickedFile[]) => Promise<void>,
): () => void {
  const { userPreferences } = session;
  const unsubscribe = userPreferences.store.subscribe(deliverFiles);

  function deliverFiles(): void {
    const files = getRecoveredFiles(session, target);
    if (files.length === 0) return;
    unsubscribe();
    userPreferences
      .removeRecords([getFilesId(target)])
      .then(() => onFiles(files))
      .catch(createFailureLogger('deliver the recovered files'));
  }

  deliverFiles();
  return unsubscribe;
}
