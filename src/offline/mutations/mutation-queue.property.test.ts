import fc from 'fast-check';
import { installQueueTimers } from '@dev/testing/queue-fixtures';
import { createSimulation, replayEditsOnline } from '@dev/testing/queue-simulation/simulation';
import { describeCopies, describeState, fetchState } from '@dev/testing/queue-simulation/state';
import { CONNECTION_FAULTS, createStepsArbitrary } from '@dev/testing/queue-simulation/steps';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 60);
const SEED = Number(process.env.PROPERTY_SEED ?? 2027);

const roleArbitrary = fc.constantFrom('staff', 'student');
const isBackgroundEdit = ({ isBackground }) => isBackground;

jest.setTimeout(60_000 + RUN_COUNT * 500);
beforeEach(installQueueTimers);

function assertProperty(...args) {
  return fc.assert(fc.asyncProperty(...args), { numRuns: RUN_COUNT, seed: SEED });
}

async function checkOneClient(role, steps) {
  const { server, clients, runStep, drainQueues } = await createSimulation([role]);
  const [{ phone, hasWritten, listLostEdits }] = clients;
  const describeServer = async ({ createOnlineClient }) =>
    describeState(await fetchState(createOnlineClient(role), role));
  // A creation that needed Retry moves to the end of its list, as it does online.
  const wasRetried = () =>
    ['unreachable', 'internal_error', 'unexpected_response'].some(hasWritten);
  const normalizeLines = (lines) => (wasRetried() ? lines.toSorted() : lines);
  const expectSameLines = (lines, expectedLines) =>
    expect(normalizeLines(lines)).toEqual(normalizeLines(expectedLines));

  for (const step of steps) await runStep(step);
  // A third 500 drops a background edit, and hides an edit with `isRevertedOnFailure` until Retry.
  fc.pre(!(hasWritten('"serverErrorCount":2') && listLostEdits().some(isBackgroundEdit)));
  const hasFailedEdit = phone.listEdits().some(({ errorCode }) => errorCode === 'internal_error');
  const onlineServer = await replayEditsOnline(clients[0]);
  const expectedLines = await describeServer(onlineServer);
  if (!hasFailedEdit) expectSameLines(describeState(phone.getVisibleState()), expectedLines);

  await drainQueues();
  await runStep({ name: 'killApp', clientIndex: 0, writeCount: 0 });

  expect(phone.listEdits()).toEqual([]);
  expectSameLines(await describeServer(server), expectedLines);
  expectSameLines(await describeCopies(server), await describeCopies(onlineServer));
  expectSameLines(describeState(phone.getVisibleState()), expectedLines);
  const storedKeys = [...phone.disk.rows.keys(), ...phone.disk.files.keys()];
  expect(storedKeys.filter((key) => !key.includes('/queries/'))).toEqual([]);
}

async function checkTwoClients(roles, steps) {
  const { clients, runStep, drainQueues } = await createSimulation(roles);

  for (const step of steps) await runStep(step);
  await drainQueues();

  for (const { phone, listLostEdits } of clients) {
    // A refusal drops a background edit.
    expect(listLostEdits().filter((edit) => !isBackgroundEdit(edit))).toEqual([]);
    // A failed edit makes the banner offer the whole list.
    const edits = phone.listEdits();
    expect(edits.some(({ errorCode }) => errorCode)).toBe(edits.length > 0);
  }
}

it('gives one client the result of the same edits made online in order', () =>
  assertProperty(roleArbitrary, createStepsArbitrary(CONNECTION_FAULTS), checkOneClient));

it('applies each edit of two clients, or shows it to its author', () =>
  assertProperty(
    fc.constantFrom(['staff', 'staff'], ['student', 'student'], ['staff', 'student']),
    createStepsArbitrary([...CONNECTION_FAULTS, 'refusal']),
    checkTwoClients,
  ));
