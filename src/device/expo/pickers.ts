import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedFile, Pickers } from '../pickers';

function convertAssets({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, duration }) => ({
    uri,
    name: fileName ?? null,
    mime: mimeType ?? '',
    durationSeconds: duration ? duration / 1000 : null,
  }));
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
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: isMultiple });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mime: mimeType ?? '',
      durationSeconds: null,
    }));
  },
  async recoverFiles() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertAssets(result) : [];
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
