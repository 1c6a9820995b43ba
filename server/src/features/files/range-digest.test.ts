import { expect, it } from 'vitest';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const DIGEST_OF_ABC = 'sha-256=:ungWv48Bz+pBQUDeXa4iI7ADYaOWF3qctBD/YfIAFa0=:';

const server = await startTestServer();

async function requestDigest(headers, content = '01abc5abc') {
  const { id, client } = await createTestStudent(server);
  const file = await createTestFile(server, { uploaderId: id, mime: 'video/mp4', content });
  const response = await client
    .get(`/files/${file.key}`)
    .set({ 'Want-Content-Digest': 'sha-256=1', ...headers })
    .responseType('blob');
  return response.headers['content-digest'];
}

it.each(['bytes=2-4', 'bytes=6-99', 'bytes=-3'])('sends the digest of Range %s', async (range) => {
  expect(await requestDigest({ Range: range })).toBe(DIGEST_OF_ABC);
});

it.each([{}, { Range: 'bytes=0-1,4-5' }, { Range: 'bytes=2-4', 'If-Range': '"old"' }])(
  'sends no digest with the whole file, given the headers %j',
  async (headers) => {
    expect(await requestDigest(headers)).toBeUndefined();
  },
);

it('does not hash a range over 8 MB', async () => {
  expect(await requestDigest({ Range: 'bytes=0-' }, 'a'.repeat(8_388_609))).toBeUndefined();
});
