import { removeMatchingRecords, type PersistedCollection } from '@/stores/persisted-collection';
import { getNextSequence } from '../sequence';
import type { AssetIndex } from './asset-index';
import { getTransferId, hasCurrentCopy, type Download, type DownloadSource } from './download';
import type { DownloadSubscriptions } from './download-subscriptions';
import type { DownloadTarget } from './download-target';

interface EnqueueOptions {
  /** Overrides the Wi-Fi only preference for these transfers. */
  allowsCellular?: boolean;
  /** Puts the transfers ahead of all others. */
  isUrgent?: boolean;
}

export interface DownloadCommands {
  /** Starts, resumes or retries each material of `target` that is not wholly saved. */
  enqueueDownloads(target: DownloadTarget, options?: EnqueueOptions): Promise<void>;
  pauseDownloads(materialIds: string[]): Promise<void>;
  /** Resumes paused and failed transfers with their order and Wi-Fi rule unchanged. */
  resumeDownloads(materialIds: string[]): Promise<void>;
  /** Resumes a failed transfer after all others. */
  requeueDownload(materialId: string): Promise<void>;
  /** Exempts the current transfers from the Wi-Fi only preference. */
  allowCellular(materialIds: string[]): Promise<void>;
  /** Discards the unfinished transfers of `target` and keeps its saved copies. */
  cancelDownloads(target: DownloadTarget): Promise<void>;
  removeDownloads(target: DownloadTarget): Promise<void>;
  /** Applies a course's new, replaced and deleted materials. `course` must be a server response. */
  reconcileCourse(course: DownloadTarget): Promise<void>;
  /** Starts the transfers of what downloaded materials lack. Changes no saved file. */
  enqueueMissingAssets(course: DownloadTarget): Promise<void>;
  /** Removes the downloads of each course for which the server reported `isInaccessible`. */
  removeCourses(isInaccessible: (courseId: string) => boolean): Promise<void>;
}

export type DefineCommand = <Arguments extends unknown[]>(
  changeRecords: (...args: Arguments) => Promise<void>,
) => (...args: Arguments) => Promise<void>;

const PENDING_FIELDS = { status: 'pending', errorCode: null, shortfallBytes: 0 } as const;

/** The commands change records only. `defineCommand` applies each change to transfers and files. */
export function createDownloadCommands(
  downloads: PersistedCollection<Download>,
  subscriptions: DownloadSubscriptions,
  assetIndex: AssetIndex,
  defineCommand: DefineCommand,
): DownloadCommands {
  const { getRecord, listRecords, patchRecord } = downloads;

  async function enqueueSource(
    source: DownloadSource,
    { allowsCellular = false, isUrgent }: EnqueueOptions = {},
  ): Promise<void> {
    const download = getRecord(source.id);
    if (hasCurrentCopy(download, source) && assetIndex.listMissingAssets(source).length === 0)
      return;
    const transfer = download?.status === 'idle' ? undefined : download;
    const fields = {
      ...source,
      ...PENDING_FIELDS,
      allowsCellular: allowsCellular || Boolean(transfer?.allowsCellular),
      sequence: isUrgent
        ? Math.min(0, ...listRecords().map(({ sequence }) => sequence)) - 1
        : (transfer?.sequence ?? getNextSequence(listRecords())),
    };
    if (download) await patchRecord(source.id, fields);
    else await downloads.putRecord({ ...fields, savedFile: null });
  }

  async function enqueueRequestedSource(source: DownloadSource): Promise<void> {
    const download = getRecord(source.id);
    const isIdle = !download || download.status === 'idle';
    // A saved file can lack its assets: signing out deletes them, and release 1.1.0 had none.
    const isSaved = download && hasCurrentCopy(download, source);
    if (isIdle && (isSaved || subscriptions.isSubscribed(source))) await enqueueSource(source);
  }

  async function reconcileSource(source: DownloadSource): Promise<void> {
    const download = getRecord(source.id);
    const isReplaced = download && getTransferId(download) !== getTransferId(source);
    if (download && (isReplaced || download.title !== source.title)) {
      const hasObsoleteFailure = isReplaced && download.status === 'failed';
      await patchRecord(source.id, { ...source, ...(hasObsoleteFailure && PENDING_FIELDS) });
    }
    await enqueueRequestedSource(source);
  }

  return {
    enqueueDownloads: defineCommand(async (target, options) => {
      await assetIndex.scanCourse(target.courseId);
      await subscriptions.includeTarget(target);
      for (const source of target.sources) await enqueueSource(source, options);
    }),
    pauseDownloads: defineCommand(async (materialIds) => {
      for (const id of materialIds) {
        if (getRecord(id)?.status === 'pending') await patchRecord(id, { status: 'paused' });
      }
    }),
    resumeDownloads: defineCommand(async (materialIds) => {
      for (const id of materialIds) {
        if (getRecord(id)?.status !== 'idle') await patchRecord(id, PENDING_FIELDS);
      }
    }),
    requeueDownload: defineCommand(async (materialId) => {
      if (getRecord(materialId)?.status !== 'failed') return;
      await patchRecord(materialId, {
        ...PENDING_FIELDS,
        sequence: getNextSequence(listRecords()),
      });
    }),
    allowCellular: defineCommand(async (materialIds) => {
      for (const id of materialIds) await patchRecord(id, { allowsCellular: true });
    }),
    cancelDownloads: defineCommand(async (target) => {
      const ids = target.sources.map(({ id }) => id);
      await subscriptions.excludeTarget(target);
      await removeMatchingRecords(downloads, ({ id, savedFile }) => ids.includes(id) && !savedFile);
      for (const id of ids) await patchRecord(id, { status: 'idle', errorCode: null });
    }),
    removeDownloads: defineCommand(async (target) => {
      // In this order, the files are deleted even if a full disk refuses to store the exclusion.
      await downloads.removeRecords(target.sources.map(({ id }) => id));
      await subscriptions.excludeTarget(target);
    }),
    reconcileCourse: defineCommand(async (course) => {
      await assetIndex.scanCourse(course.id);
      const ids = new Set(course.sources.map(({ id }) => id));
      await removeMatchingRecords(
        downloads,
        ({ id, courseId, type }) => courseId === course.id && type !== 'submission' && !ids.has(id),
      );
      for (const source of course.sources) await reconcileSource(source);
    }),
    enqueueMissingAssets: defineCommand(async (course) => {
      await assetIndex.scanCourse(course.id);
      for (const source of course.sources) {
        if (hasCurrentCopy(getRecord(source.id), source)) await enqueueRequestedSource(source);
      }
    }),
    removeCourses: defineCommand(async (isInaccessible) => {
      await subscriptions.removeCourses(isInaccessible);
      await removeMatchingRecords(downloads, ({ courseId }) => isInaccessible(courseId));
    }),
  };
}
