import type { PickedFile, Pickers } from '@/device/pickers';
import { previewSettingsStore } from '../preview-settings.store';

async function chooseFiles(mimeTypes: string[], isMultiple: boolean): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    hidden: true,
    accept: mimeTypes.join(),
    multiple: isMultiple,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type,
    durationSeconds: null,
  }));
}

/** The browser's file chooser replaces the camera, the gallery and the document picker. */
export const browserPickers: Pickers = {
  takePhoto: () => chooseFiles(['image/*'], false),
  pickMedia: ({ kinds, isMultiple }) =>
    chooseFiles(
      kinds.map((kind) => `${kind}/*`),
      isMultiple,
    ),
  pickDocuments: ({ mimeTypes, isMultiple }) => chooseFiles(mimeTypes, isMultiple),
  recoverFiles: async () => [],
  async findCameraPhoto() {
    const uri = previewSettingsStore.getState().cameraPhotoUri;
    return uri ? { uri, name: null, mime: 'image/jpeg', durationSeconds: null } : null;
  },
  async inspectFile(uri, headerLength) {
    const blob = await (await fetch(uri)).blob();
    const header = new Uint8Array(await blob.slice(0, headerLength).arrayBuffer());
    return { sizeBytes: blob.size, header };
  },
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
};
