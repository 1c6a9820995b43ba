import { setImmediate } from 'node:timers/promises';
import { createTestStudent } from './factories';
import { createTestApi } from './fakes';
import { openTestSession } from './open-test-session';
import { EDIT_DEFINITIONS } from './queue-simulation/edits';

export const EDIT_ROUTE = 'POST /edits';
export const UPLOAD_ROUTE = 'POST /files';

const IDLE_TURN_COUNT = 20;

/** Opens a session whose edits are those of the queue simulation. The API accepts all of them. */
export async function openQueueSession() {
  const api = createTestApi();
  api.interceptRequests(EDIT_ROUTE, () => new Response('{}'));
  const definitions = Object.values(EDIT_DEFINITIONS);
  const session = await openTestSession({ api, definitions, user: createTestStudent(api) });
  const { device } = session;

  return {
    api,
    device,
    session,
    listSentEdits: () => api.listRequests(EDIT_ROUTE).map(({ body }) => `${body.type} ${body.id}`),
    async restartSession() {
      await session.close();
      api.closeConnections();
      return openTestSession({ api, device, definitions });
    },
  };
}

/** Queues a photo, then deletes the picker's temporary file as the system may. Returns its key. */
export async function enqueuePhoto({ device, uploadQueue }) {
  const [file] = device.pickers.selectFiles([{}]);
  const fileKey = await uploadQueue.enqueueUpload({ ...file, purpose: 'work' });
  await device.pickers.deleteFile(file.uri);
  return fileKey;
}

export function installQueueTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

/** Lets the queues run until they wait for a timer. A multipart body takes several event loop turns. */
export async function runQueues() {
  for (let turn = 0; turn < IDLE_TURN_COUNT; turn += 1) await setImmediate();
}

/** Returns the second, on the fake clock, of each request to `route` in the next `durationSeconds`. */
export async function recordRequestSeconds(api, route, durationSeconds) {
  const requestSeconds = [];
  for (let second = 0; second <= durationSeconds; second += 1) {
    await runQueues();
    while (requestSeconds.length < api.listRequests(route).length) requestSeconds.push(second);
    jest.advanceTimersByTime(1000);
  }
  return requestSeconds;
}
