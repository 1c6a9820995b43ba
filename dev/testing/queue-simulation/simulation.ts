import { applyEdit, EMPTY_STATE, enqueueEdit } from './edits';
import { createNetwork } from './network';
import { createPhone } from './phone';
import { createServer } from './server';
import { planEdit } from './steps';

const PHOTO = { uri: 'file:///photo', purpose: 'work', name: 'toile.jpg', mime: 'image/jpeg' };
const MAX_DRAIN_STEP_COUNT = 500;

/** Runs steps on a phone and a server. `expectedState` is the user's edits applied in order. */
export async function createSimulation() {
  const server = createServer();
  const network = createNetwork(server);
  const phone = await createPhone(server, network);
  let version = 0;

  async function enqueuePlannedEdit(edit, hasFile) {
    const { session } = phone;
    if (hasFile) edit.fileKey = await session.uploadQueue.enqueueUpload(PHOTO);
    await enqueueEdit(session, edit);
  }

  const actions = {
    async makeEdit(step) {
      version += 1;
      const { hasFile, ...values } = planEdit(simulation.expectedState, step, version);
      const edit = { version, ...values };
      let isConfirmed = false;
      void enqueuePlannedEdit(edit, hasFile).then(() => (isConfirmed = true));
      await phone.waitUntilIdle();
      // An edit during which the app was killed counts exactly when it reached the disk.
      if (isConfirmed || simulation.hasWritten(`"version":${version},"type"`)) {
        simulation.expectedState = applyEdit(simulation.expectedState, edit);
      }
    },
    settleRequest: ({ index, outcome }) => network.settleRequest(index, outcome),
    setNetwork({ isOnline }) {
      phone.session.device.connectivity.setState({ isOnline });
      if (!isOnline) network.closeConnections();
    },
    advanceTime: ({ delayMs }) => jest.advanceTimersByTime(delayMs),
    refetchState: phone.refetchState,
    expireAccessToken: server.expireAccessToken,
    revokeSession: server.revokeSession,
    killApp: ({ writeCount }) => phone.appProcess.killAfterWrites(writeCount),
    retryEdit: ({ edit }) => phone.session.mutationQueue.retryMutation(edit),
  };

  async function runStep(step) {
    await actions[step.name](step);
    await phone.waitUntilIdle();
  }

  function planDrainStep() {
    if (network.connections.size > 0)
      return { name: 'settleRequest', index: 0, outcome: 'success' };
    const edits = phone.session.mutationQueue.listMutations();
    const failedEdit = edits.find((edit) => edit.errorCode);
    if (failedEdit) return { name: 'retryEdit', edit: failedEdit };
    return edits.length > 0 ? { name: 'advanceTime', delayMs: 60_000 } : null;
  }

  /** Ends every fault, and presses Retry on each failed edit, until nothing is left to send. */
  async function drainQueues() {
    await runStep({ name: 'killApp', writeCount: Infinity });
    if (!phone.session.device.connectivity.getState().isOnline)
      await runStep({ name: 'setNetwork', isOnline: true });
    for (let stepCount = 0; stepCount < MAX_DRAIN_STEP_COUNT; stepCount += 1) {
      const step = planDrainStep();
      if (!step) return;
      await runStep(step);
    }
    throw new Error(`the queue is not empty after ${MAX_DRAIN_STEP_COUNT} steps without a fault`);
  }

  const simulation = {
    expectedState: EMPTY_STATE,
    server,
    phone,
    runStep,
    drainQueues,
    hasWritten: (text) => phone.disk.writtenValues.some((value) => value.includes(text)),
  };
  await runStep({ name: 'refetchState' });
  await drainQueues();
  return simulation;
}
