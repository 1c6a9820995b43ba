import { createStore, type StoreApi } from 'zustand/vanilla';
import { getLessonDirectory, type LessonContext } from '../lessons/lesson-files';
import type { Asset } from './asset';
import type { DownloadSource } from './download';
import { getAssetPath } from './save-asset';

/** Which assets are on the phone. Not persisted: the files are the record. */
export interface AssetIndex {
  /** The paths of the saved assets. */
  store: StoreApi<ReadonlySet<string>>;
  listMissingAssets(source: DownloadSource): Asset[];
  addAsset(asset: Asset): void;
  /** Reads the directories of the course's assets, which also drops deleted files from the index. */
  scanCourse(courseId: string): Promise<void>;
  close(): void;
}

export async function openAssetIndex(context: LessonContext): Promise<AssetIndex> {
  const { cache, device, scopes } = context;
  const store = createStore<ReadonlySet<string>>(() => new Set());
  const addPath = (path: string): void => store.setState((paths) => new Set(paths).add(path), true);

  async function scanDirectory(directory: string): Promise<void> {
    // Read first, so that a path added during the scan stays.
    const previousPaths = [...store.getState()].filter((path) => path.startsWith(`${directory}/`));
    const names = await device.fileSystem.listFileNames(directory);
    const paths = new Set(store.getState());
    previousPaths.forEach((path) => paths.delete(path));
    names.forEach((name) => paths.add(`${directory}/${name}`));
    store.setState(paths, true);
  }

  await scanDirectory(scopes.files);

  return {
    store,
    listMissingAssets: ({ assets = [] }) =>
      assets.filter((asset) => !store.getState().has(getAssetPath(context, asset))),
    addAsset: (asset) => addPath(getAssetPath(context, asset)),
    async scanCourse(courseId) {
      await Promise.all([scopes.files, getLessonDirectory(context, courseId)].map(scanDirectory));
    },
    close: cache.subscribeToFileWrites(addPath),
  };
}
