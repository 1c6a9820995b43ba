import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import type { PersistedCollection } from '@/stores/persisted-collection';
import { getNextSequence, sortBySequence } from '../sequence';
import type { UploadQueue } from '../uploads/upload-queue';
import type { MutationDefinition, QueuedMutation } from './mutation';
import { findMergeTarget, findOwnedMutations, findSendableMutation } from './mutation-order';

/** The persisted entries of the mutation queue. An upload lives as long as an entry attaches it. */
export interface MutationLog {
  appendMutation<Payload>(definition: MutationDefinition<Payload>, payload: Payload): Promise<void>;
  /** Returns the next sendable entry, and protects it from merging until the next claim or release. */
  claimMutation(): Promise<QueuedMutation | undefined>;
  releaseClaim(): void;
  removeMutation(mutation: QueuedMutation): Promise<void>;
  removeOwnedMutations(recordId: string): Promise<void>;
}

function buildEntry<Payload>(
  definition: MutationDefinition<Payload>,
  payload: Payload,
  { id, sequence }: Pick<QueuedMutation, 'id' | 'sequence'>,
): QueuedMutation {
  const {
    recordId,
    parentIds = [],
    referencedIds = [],
    fileKeys = [],
  } = definition.getTargets(payload);
  const targets = { recordId, parentIds, referencedIds, fileKeys };
  return {
    id,
    sequence,
    type: definition.type,
    payload,
    ...targets,
    errorCode: null,
    serverErrorCount: 0,
  };
}

export function createMutationLog(
  entries: PersistedCollection<QueuedMutation>,
  uploadQueue: UploadQueue,
): MutationLog {
  const mutex = new Mutex();
  let claimedId: string | undefined;
  const listEntries = (): QueuedMutation[] => sortBySequence(entries.listRecords());

  function isFileUploaded(fileKey: string): boolean {
    const upload = uploadQueue.store.getState()[fileKey];
    return !upload || upload.status === 'uploaded';
  }

  async function releaseUploads(fileKeys: string[]): Promise<void> {
    const attachedKeys = new Set(entries.listRecords().flatMap((entry) => entry.fileKeys));
    await uploadQueue.removeUploads(fileKeys.filter((fileKey) => !attachedKeys.has(fileKey)));
  }

  async function removeEntries(mutations: QueuedMutation[]): Promise<void> {
    await entries.removeRecords(mutations.map((mutation) => mutation.id));
    await releaseUploads(mutations.flatMap((mutation) => mutation.fileKeys));
  }

  async function appendEntry<Payload>(
    definition: MutationDefinition<Payload>,
    payload: Payload,
  ): Promise<void> {
    const queue = listEntries();
    const entry = buildEntry(definition, payload, {
      id: randomUUID(),
      sequence: getNextSequence(queue),
    });
    const target = findMergeTarget(queue, entry);

    if (definition.mergePayloads && target && target.id !== claimedId) {
      const mergedPayload = definition.mergePayloads(target.payload as Payload, payload);
      await entries.putRecord(buildEntry(definition, mergedPayload, target));
      await releaseUploads(target.fileKeys);
      return;
    }
    await entries.putRecord(entry);
    if (definition.operation === 'delete')
      await removeEntries(findOwnedMutations(queue, entry.recordId));
  }

  return {
    appendMutation: (definition, payload) =>
      mutex.runExclusive(() => appendEntry(definition, payload)),
    claimMutation: () =>
      mutex.runExclusive(() => {
        const mutation = findSendableMutation(listEntries(), isFileUploaded);
        claimedId = mutation?.id;
        return mutation;
      }),
    releaseClaim() {
      claimedId = undefined;
    },
    removeMutation: (mutation) => mutex.runExclusive(() => removeEntries([mutation])),
    removeOwnedMutations: (recordId) =>
      mutex.runExclusive(() => removeEntries(findOwnedMutations(listEntries(), recordId))),
  };
}
