import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile, Pickers } from '../pickers';

/** Where expo-image-picker has the camera app write, in the cache directory. */
const CAMERA_DIRECTORY = 'ImagePicker';

function convertAssets({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, duration }) => ({
    uri,
    name: fileName ?? null,
    mime: mimeType ?? '',
    durationSeconds: duration ? duration / 1000 : null,
  }));
}

/** Resolves to `uri` itself if the copy fails, so that the import can name the file and the cause. */
async function copyToCache(uri: string): Promise<string> {
  const copy = new File(Paths.cache, randomUUID());
  try {
    await new File(uri).copy(copy);
    return copy.uri;
  } catch {
    if (copy.exists) copy.delete();
    return uri;
  }
}

// With `quality: 1` and the current representation, the picker copies an image without re-encoding.
export const expoPickers: Pickers = {
  async takePhoto() {
    const result = await launchCameraAsync({ mediaTypes: ['images'], quality: 1 });
    // Android names the photo after its temporary file, which is a UUID.
    return convertAssets(result).map((file) => ({ ...file, name: null }));
  },
  async pickMedia({ kinds, isMultiple }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: kinds.map((kind) => (kind === 'image' ? 'images' : 'videos')),
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      // No `selectionLimit`: Android's fallback picker would drop the excess without a message.
      allowsMultipleSelection: isMultiple,
      orderedSelection: isMultiple,
      // An iPhone records HEVC, which not every Android phone plays. Android has no export step.
      videoExportPreset: VideoExportPreset.H264_1920x1080,
      shouldDownloadFromNetwork: true,
    });
    return convertAssets(result);
  },
  async pickDocuments({ mimeTypes, isMultiple }) {
    // On Android the library would copy on the main thread.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: isMultiple,
      copyToCacheDirectory,
    });
    return Promise.all(
      (assets ?? []).map(async ({ uri, name, mimeType }) => ({
        uri: copyToCacheDirectory ? uri : await copyToCache(uri),
        name,
        mime: mimeType ?? '',
        durationSeconds: null,
      })),
    );
  },
  async recoverFiles() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertAssets(result) : [];
  },
  // The library saves its pending request in `onHostDestroy`, which a killed process never runs.
  async findCameraPhoto(openedAt) {
    const directory = new Directory(Paths.cache, CAMERA_DIRECTORY);
    // The file is created empty, before the camera opens.
    const photo = (directory.exists ? directory.list() : []).find(
      (entry) => entry instanceof File && entry.size > 0 && (entry.lastModified ?? 0) >= openedAt,
    );
    return photo ? { uri: photo.uri, name: null, mime: 'image/jpeg', durationSeconds: null } : null;
  },
  async inspectFile(uri, headerLength) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { sizeBytes: file.size, header: handle.readBytes(headerLength) };
    } finally {
      handle.close();
    }
  },
  async deleteFile(uri) {
    // For media of an unknown type, Android returns the user's original as a content:// URI.
    if (!uri.startsWith('file://')) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
