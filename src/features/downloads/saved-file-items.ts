import type { Download } from '@/offline/downloads/download';

interface SavedFileItem {
  download: Download;
  /** The file's index among the saved files of its module. */
  index: number;
  itemCount: number;
}

/** Groups `downloads` by module, as the items of a flat list. */
export function listSavedFileItems(downloads: Download[]): SavedFileItem[] {
  const moduleIds = new Set(downloads.map(({ moduleId }) => moduleId));
  return [...moduleIds].flatMap((moduleId) =>
    downloads
      .filter((download) => download.moduleId === moduleId)
      .map((download, index, group) => ({ download, index, itemCount: group.length })),
  );
}
