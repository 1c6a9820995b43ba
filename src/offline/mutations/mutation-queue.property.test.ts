import assert from 'node:assert/strict';
import fc from 'fast-check';
import { installQueueTimers } from '@dev/testing/queue-fixtures';
import { createSimulation } from '@dev/testing/queue-simulation/simulation';
import { stepsArbitrary } from '@dev/testing/queue-simulation/steps';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 200);
const SEED = Number(process.env.PROPERTY_SEED ?? 2027);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 100;

/** Only the order within a list matters, and a creation that needed Retry moves to its end. */
function serializeState({ records, portfolioIds }, simulation) {
  const sortField = simulation.hasWritten('"errorCode":"') ? 'id' : 'projectId';
  const lines = [...records]
    .sort((first, second) => String(first[sortField]).localeCompare(String(second[sortField])))
    .map(({ projectId, id, version, fileKey }) => [projectId, id, version, fileKey].join(' '));
  return [...lines, `portfolio ${portfolioIds}`].join('\n');
}

async function checkSequence(steps) {
  const simulation = await createSimulation();
  const { phone, server } = simulation;
  // Jest's `expect` is too slow to call after every step.
  const assertAllEdits = (state) =>
    assert.equal(
      serializeState(state, simulation),
      serializeState(simulation.expectedState, simulation),
    );

  for (const step of steps) {
    await simulation.runStep(step);
    assertAllEdits(phone.getVisibleState());
  }
  await simulation.drainQueues();
  await simulation.runStep({ name: 'killApp', writeCount: 0 });

  expect(server.violations).toEqual([]);
  assertAllEdits(server.state);
  assertAllEdits(phone.getVisibleState());
  expect([...phone.disk.rows.keys(), ...phone.disk.files.keys()]).toEqual([
    'users/student/queries/state',
  ]);
}

it(
  'loses, repeats and reorders no edit in any sequence of edits, faults and restarts',
  async () => {
    installQueueTimers();

    await fc.assert(fc.asyncProperty(stepsArbitrary, checkSequence), {
      numRuns: RUN_COUNT,
      seed: SEED,
    });
  },
  TIMEOUT_MS,
);
