import { isTransientErrorCode } from '@/lib/app-error';
import { findSendableMutation } from '@/offline/mutations/mutation-order';
import { mutationDefinitions } from '@/providers/mutation-definitions';
import { createClient } from './client';
import { createServer } from './server';

const MAX_DRAIN_STEP_COUNT = 500;

const ACTIONS = {
  makeEdit: ({ makeEdit }, step) => makeEdit(step),
  settleRequest: ({ network }, { index, outcome }) => network.settleRequest(index, outcome),
  setNetwork({ phone, network }, { isOnline }) {
    phone.session.device.connectivity.setState({ isOnline });
    if (!isOnline) network.closeConnections();
  },
  advanceTime: (_client, { delayMs }) => jest.advanceTimersByTime(delayMs),
  refetchState: ({ phone }) => phone.refetchState(),
  expireAccessTokens: ({ server }) => server.api.expireAccessTokens(),
  revokeSessions: ({ server }) => server.api.revokeSessions(),
  killApp: ({ phone }, { writeCount }) => phone.appProcess.killAfterWrites(writeCount),
  retryEdit: ({ phone }, { edit }) => phone.session.mutationQueue.retryMutation(edit),
  discardEdit: ({ discardEdit }, { edit }) => discardEdit(edit),
};

/** The user retries what a fault interrupted, and discards a deletion that the server forbids. */
function planDrainStep({ phone, network }) {
  if (!phone.session.device.connectivity.getState().isOnline)
    return { name: 'setNetwork', isOnline: true };
  if (network.connections.size > 0) return { name: 'settleRequest', index: 0, outcome: 'success' };
  const edits = phone.listEdits();
  for (const edit of edits) {
    if (isTransientErrorCode(edit.errorCode)) return { name: 'retryEdit', edit };
    if (edit.errorCode === 'course_has_enrollments') return { name: 'discardEdit', edit };
  }
  const isWaiting = findSendableMutation(edits) || edits.some((edit) => edit.isUploading);
  const hasDiscardedFile = [...phone.disk.rows.keys()].some((key) =>
    key.includes('/discardedFiles/'),
  );
  return isWaiting || hasDiscardedFile ? { name: 'advanceTime', delayMs: 60_000 } : null;
}

/** Runs steps on one server, and on one client for each of `roles`. */
export async function createSimulation(roles) {
  jest.clearAllTimers();
  const server = createServer();
  const clients = await Promise.all(roles.map((role, index) => createClient(server, role, index)));

  async function runStep(step, client = clients[step.clientIndex % clients.length]) {
    await ACTIONS[step.name]({ ...client, server }, step);
    for (const { phone } of clients) await phone.waitUntilIdle();
  }

  async function drainQueue(client) {
    await runStep({ name: 'killApp', writeCount: Infinity }, client);
    for (let stepCount = 0; stepCount < MAX_DRAIN_STEP_COUNT; stepCount += 1) {
      const step = planDrainStep(client);
      if (!step) return;
      await runStep(step, client);
    }
    throw new Error(
      `the queue is still sending after ${MAX_DRAIN_STEP_COUNT} steps without a fault`,
    );
  }

  return {
    server,
    clients,
    runStep,
    /** Ends every fault, and runs until no edit can be sent. */
    async drainQueues() {
      for (const client of clients) await drainQueue(client);
    },
  };
}

/**
 * Online, a new work item is the last of its project. The `order` in `payload` can be too low for that,
 * because it does not count the items that were deleted before their creation was sent.
 */
function buildOnlinePayload(type, payload) {
  return type === 'createWorkItem' ? { item: { ...payload.item, order: undefined } } : payload;
}

/** Returns a new server that received the client's edits one by one, without a queue. */
export async function replayEditsOnline({ role, edits }) {
  const server = createServer();
  const api = server.createOnlineClient(role);
  for (const { type, payload, fileKeys = [] } of edits) {
    fileKeys.forEach(server.storeFile);
    await mutationDefinitions
      .find((definition) => definition.type === type)
      .sendRequest(api, buildOnlinePayload(type, payload));
  }
  return server;
}
