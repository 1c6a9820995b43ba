import { waitFor } from '@testing-library/react-native';
import { getSavedPath } from '@/offline/files/saved-files';
import { FILE_ROUTE } from '@dev/testing/download-fixtures';
import { openStudentSession } from '@dev/testing/open-test-session';
import { getSavedFileOptions } from './files';

let api, session;

const fetchFile = (reference) =>
  session.cache.queryClient.fetchQuery(getSavedFileOptions(session, reference));

beforeEach(async () => {
  ({ api, session } = await openStudentSession());
  api.delayResponses(FILE_ROUTE);
  for (const fileKey of ['dress', 'skirt', 'jacket', 'coat'])
    fetchFile({ fileKey, variant: 'thumbnail' }).catch(() => undefined);
  await waitFor(() => expect(api.listRequests(FILE_ROUTE)[2]).toBeDefined());
});

it('requests an original before a fourth thumbnail', async () => {
  fetchFile({ fileKey: 'toile', variant: 'original' }).catch(() => undefined);

  await waitFor(() => expect(api.listRequests(FILE_ROUTE).at(-1).path).toBe('/files/toile'));
  expect(api.listRequests(FILE_ROUTE)).toHaveLength(4);
});

it('returns a saved thumbnail while three others are loading', async () => {
  const reference = { fileKey: 'toile', variant: 'thumbnail' };
  const path = getSavedPath(session, reference);
  await session.cache.writeFile(path, 'image');

  expect(await fetchFile(reference)).toMatchObject({ path });
});
