import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { memoizeByReference } from '@/lib/memoize-by-reference';
import type { PersistedCollection, RecordsById } from '@/stores/persisted-collection';
import { getNextSequence } from '../sequence';
import type { Upload } from '../uploads/upload';
import type { UploadQueue } from '../uploads/upload-queue';
import type { MutationDefinition, QueuedMutation, UnsentMutation } from './mutation';
import {
  findMergeTarget,
  findSendableMutation,
  findSupersededMutations,
  listUnsentMutations,
} from './mutation-order';
import { findOwnedMutations } from './mutation-relations';
import { omitRefusedChange } from './refused-mutation';

/** The persisted entries of the mutation queue. An upload lives as long as an entry attaches it. */
export interface MutationLog {
  /** The id of the entry that is being sent. It cannot be merged into or discarded. */
  claimStore: StoreApi<string | null>;
  listMutations(): UnsentMutation[];
  appendMutation<Payload>(definition: MutationDefinition<Payload>, payload: Payload): Promise<void>;
  replaceCreation<Payload>(
    definition: MutationDefinition<Payload>,
    payload: Payload,
  ): Promise<void>;
  claimNextMutation(): Promise<QueuedMutation | undefined>;
  releaseClaim(): void;
  patchMutation: PersistedCollection<QueuedMutation>['patchRecord'];
  /** Removes a sent entry, and with a deletion the earlier edits inside its record. */
  removeMutation(mutation: QueuedMutation): Promise<void>;
  /** Removes an entry, and with a creation every edit that needs its record. Returns them. */
  discardMutation(id: string): Promise<QueuedMutation[]>;
}

function buildEntry<Payload>(
  definition: MutationDefinition<Payload>,
  payload: Payload,
  { id, sequence }: Pick<QueuedMutation, 'id' | 'sequence'>,
): QueuedMutation {
  const targets = definition.getTargets(payload);
  return {
    id,
    sequence,
    type: definition.type,
    operation: definition.operation,
    hasStrictOrder: definition.hasStrictOrder,
    payload,
    recordId: targets.recordId,
    parentIds: targets.parentIds ?? [],
    referencedIds: targets.referencedIds ?? [],
    fileKeys: targets.fileKeys ?? [],
    errorCode: null,
    serverErrorCount: 0,
  };
}

export function createMutationLog(
  entries: PersistedCollection<QueuedMutation>,
  uploadQueue: UploadQueue,
): MutationLog {
  const mutex = new Mutex();
  const claimStore = createStore<string | null>(() => null);

  // Every sync mark on a screen reads the list, so it is built once for each state of the stores.
  const buildList = memoizeByReference((mutations: RecordsById<QueuedMutation>) =>
    memoizeByReference((uploads: RecordsById<Upload>) =>
      listUnsentMutations(Object.values(mutations), uploads),
    ),
  );

  function listMutations(): UnsentMutation[] {
    return buildList(entries.store.getState())(uploadQueue.store.getState());
  }

  async function releaseUploads(
    fileKeys: string[],
    endUploads = uploadQueue.discardUploads,
  ): Promise<void> {
    if (fileKeys.length === 0) return;
    const attachedKeys = new Set(entries.listRecords().flatMap((entry) => entry.fileKeys));
    await endUploads(fileKeys.filter((fileKey) => !attachedKeys.has(fileKey)));
  }

  async function removeEntries(mutations: QueuedMutation[]): Promise<void> {
    if (mutations.length === 0) return;
    await entries.removeRecords(mutations.map((mutation) => mutation.id));
    await releaseUploads(mutations.flatMap((mutation) => mutation.fileKeys));
  }

  async function appendEntry<Payload>(
    definition: MutationDefinition<Payload>,
    payload: Payload,
  ): Promise<void> {
    const queue = listMutations();
    const entry = buildEntry(definition, payload, {
      id: randomUUID(),
      sequence: getNextSequence(queue),
    });
    const target = findMergeTarget(queue, entry);
    const mergedPayload =
      target && definition.mergePayloads?.(omitRefusedChange(target) as Payload, payload);

    if (target && mergedPayload && target.id !== claimStore.getState()) {
      await entries.putRecord(buildEntry(definition, mergedPayload, target));
      await releaseUploads(target.fileKeys);
    } else {
      await entries.putRecord(entry);
      await removeEntries(findSupersededMutations(listMutations()));
    }
  }

  async function replaceEntry<Payload>(
    definition: MutationDefinition<Payload>,
    payload: Payload,
  ): Promise<void> {
    const { recordId } = definition.getTargets(payload);
    const [creation, ...laterEdits] = findOwnedMutations(listMutations(), recordId);
    if (creation?.type !== definition.type || creation.id === claimStore.getState())
      throw new Error(`record ${recordId} has no unsent creation of type ${definition.type}`);
    await entries.putRecord(buildEntry(definition, payload, creation));
    await removeEntries(laterEdits);
    await releaseUploads(creation.fileKeys);
  }

  async function removeSentEntry(mutation: QueuedMutation): Promise<void> {
    if (mutation.operation !== 'delete') {
      await entries.removeRecords([mutation.id]);
      return releaseUploads(mutation.fileKeys, uploadQueue.removeUploads);
    }
    const earlierEdits = listMutations().filter(({ sequence }) => sequence < mutation.sequence);
    return removeEntries([...findOwnedMutations(earlierEdits, mutation.recordId), mutation]);
  }

  async function claimNextEntry(): Promise<QueuedMutation | undefined> {
    // The app can end after storing a deletion and before removing the edits that it supersedes.
    await removeEntries(findSupersededMutations(listMutations()));
    const mutation = findSendableMutation(listMutations());
    claimStore.setState(mutation?.id ?? null);
    return mutation;
  }

  async function discardEntry(id: string): Promise<QueuedMutation[]> {
    const mutation = entries.getRecord(id);
    if (!mutation || id === claimStore.getState()) return [];
    const laterEdits = listMutations().filter(({ sequence }) => sequence >= mutation.sequence);
    const discardedEdits =
      mutation.operation === 'create'
        ? findOwnedMutations(laterEdits, mutation.recordId)
        : [mutation];
    await removeEntries(discardedEdits);
    return discardedEdits;
  }

  return {
    claimStore,
    listMutations,
    appendMutation: (definition, payload) =>
      mutex.runExclusive(() => appendEntry(definition, payload)),
    replaceCreation: (definition, payload) =>
      mutex.runExclusive(() => replaceEntry(definition, payload)),
    claimNextMutation: () => mutex.runExclusive(claimNextEntry),
    releaseClaim: () => claimStore.setState(null),
    patchMutation: (id, changes) => mutex.runExclusive(() => entries.patchRecord(id, changes)),
    removeMutation: (mutation) => mutex.runExclusive(() => removeSentEntry(mutation)),
    discardMutation: (id) => mutex.runExclusive(() => discardEntry(id)),
  };
}
