import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { PickedFile, Pickers } from '@/device/pickers';
import {
  getAcceptedMimeTypes,
  getFileKind,
  type FileKind,
  type FilePurpose,
} from '@server/features/files/files.rules';

export type PickerSource = 'camera' | 'library' | 'files';

export const SOURCE_ICONS = { camera: Camera, library: Images, files: FolderOpen };

/** The server refuses these, so `prepareFile` converts them. */
const CONVERTED_MIME_TYPES = ['image/avif', 'image/gif', 'image/webp'];

export interface FileFilter {
  purpose: FilePurpose;
  /** Which of the kinds that `purpose` allows this picker offers. */
  kinds: FileKind[];
}

export function listSources(kinds: FileKind[]): PickerSource[] {
  if (kinds.includes('image')) return ['camera', 'library', 'files'];
  return kinds.includes('video') ? ['library', 'files'] : ['files'];
}

export function listMimeTypes({ purpose, kinds }: FileFilter): string[] {
  return getAcceptedMimeTypes(purpose).filter((mime) =>
    kinds.some((kind) => kind === getFileKind(mime)),
  );
}

export function launchSource(
  pickers: Pickers,
  source: PickerSource,
  { isMultiple, ...filter }: FileFilter & { isMultiple: boolean },
): Promise<PickedFile[]> {
  if (source === 'camera') return pickers.takePhoto();
  // Phones have no reliable type for SRT, so a narrower filter would disable such files.
  if (filter.purpose === 'captions')
    return pickers.pickDocuments({ mimeTypes: ['*/*'], isMultiple });
  if (source === 'files') {
    const convertedTypes = filter.kinds.includes('image') ? CONVERTED_MIME_TYPES : [];
    const mimeTypes = [...listMimeTypes(filter), ...convertedTypes];
    return pickers.pickDocuments({ mimeTypes, isMultiple });
  }
  const kinds = filter.kinds.filter((kind) => kind === 'image' || kind === 'video');
  return pickers.pickMedia({ kinds, isMultiple });
}
