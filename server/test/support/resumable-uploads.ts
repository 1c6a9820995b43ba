import { randomUUID } from 'node:crypto';
import { CHUNK_HEADERS } from '../../src/features/files/files.rules.ts';

/** The requests of one resumable upload of `content`. Each takes the client that sends it. */
export function createTestUpload(content, values = {}) {
  const body = { fileKey: randomUUID(), purpose: 'work', sizeBytes: content.length, ...values };
  const openUpload = (client) => client.post('/uploads').send(body);

  /** Sends from the server's offset to `endOffset`. */
  async function sendBytes(client, endOffset = content.length) {
    const { id, offset } = (await openUpload(client).expect(200)).body;
    await appendChunk(client, id, offset, content.subarray(offset, endOffset)).expect(204);
  }

  async function startProcessing(client) {
    await sendBytes(client);
    await openUpload(client).expect(200, { status: 'processing' });
  }

  return { fileKey: body.fileKey, openUpload, sendBytes, startProcessing };
}

export function appendChunk(client, id, offset, bytes) {
  return client
    .patch(`/uploads/${id}`)
    .set({ ...CHUNK_HEADERS, 'Upload-Offset': offset })
    .send(bytes);
}
