import { Asset } from 'expo-asset';
import viewerPageAssetId from '@assets/generated/pdf-viewer.html';
import { expoFileSystem } from './file-system';

const VIEWER_DIRECTORY = 'pdf-viewer';

/**
 * Copies the bundled viewer page into the app's storage, once for each version, and returns its
 * URI. iOS lets a WebView read one directory, which has to hold both the page and the PDFs.
 */
export async function installViewerPage(): Promise<string> {
  const asset = Asset.fromModule(viewerPageAssetId);
  const path = `${VIEWER_DIRECTORY}/${asset.hash}.html`;
  if ((await expoFileSystem.getFileSize(path)) === null) {
    // In a release build this reads the app's own package and uses no network.
    const { localUri } = await asset.downloadAsync();
    if (!localUri) throw new Error(`asset ${asset.name} has no localUri`);
    await expoFileSystem.deleteDirectory(VIEWER_DIRECTORY);
    await expoFileSystem.importFile(localUri, `${path}.tmp`);
    await expoFileSystem.moveFile(`${path}.tmp`, path);
  }
  return expoFileSystem.getUri(path);
}
