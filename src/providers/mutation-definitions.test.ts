import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { waitFor } from '@testing-library/react-native';
import { updateModule } from '@/features/course-editor/queries/modules.mutations';
import { createTestCourse, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { mutationDefinitions } from './mutation-definitions';

it('lists every definition that a *.mutations.ts file exports', () => {
  const sourceDirectory = join(__dirname, '..');
  const exportedTypes = readdirSync(sourceDirectory, { recursive: true })
    .filter((path) => path.endsWith('.mutations.ts'))
    .flatMap((path) => Object.values(jest.requireActual(join(sourceDirectory, path))))
    .flatMap((value) => (value.sendRequest ? value.type : []));

  expect(mutationDefinitions.map(({ type }) => type).sort()).toEqual(exportedTypes.sort());
});

it('gives each definition its own type', () => {
  const types = mutationDefinitions.map(({ type }) => type);

  expect(types).toEqual([...new Set(types)]);
});

it('defines mergePayloads for every update, so that a correction replaces a failed edit', () => {
  const unmergeableTypes = mutationDefinitions
    .filter(({ operation, mergePayloads }) => operation === 'update' && !mergePayloads)
    .map(({ type }) => type);

  expect(unmergeableTypes).toEqual([]);
});

it('sends a refused module edit with its correction', async () => {
  const api = createTestApi();
  const [module] = createTestCourse(api, { modules: [{ title: 'Grain' }] }).modules;
  const { mutationQueue } = await openTestSession({ api, user: createTestStaff(api) });
  const enqueueChanges = (changes) =>
    mutationQueue.enqueueMutation(updateModule, { ...module, changes, expectedValues: {} });
  api.failRequests('PATCH /modules/{id}', { code: 'invalid_input', count: 1 });
  await enqueueChanges({ title: 'Bais', summary: 'Warp and weft' });
  await waitFor(() => expect(mutationQueue.listMutations()[0].errorCode).toBe('invalid_input'));

  await enqueueChanges({ title: 'Bias' });

  await waitFor(() =>
    expect(api.database.modules.getRow(module.id)).toMatchObject({
      title: 'Bias',
      summary: 'Warp and weft',
    }),
  );
});
