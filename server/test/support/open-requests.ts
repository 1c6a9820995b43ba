import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { listMediaFiles } from './file-factories.ts';
import { createTestJpeg } from './media-fixtures.ts';
import { waitUntil } from './wait-until.ts';

export const MULTIPART_TYPE = 'multipart/form-data; boundary=end';
const FORM_START = '--end\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
export const FORM_END = '\r\n--end--\r\n';

export function encodeFileForm(content) {
  return Buffer.concat([Buffer.from(FORM_START), content, Buffer.from(FORM_END)]);
}

/** Sends the headers of a POST. `result` is the JSON response, or the socket's `errorCode`. */
export function openRequest(url, headers) {
  const request = createRequest(url, { method: 'POST', headers, agent: false });
  const result = new Promise((resolve) => {
    request.on('error', (error) => resolve({ errorCode: error.code }));
    request.on('response', (response) =>
      resolve(json(response).then((body) => ({ status: response.statusCode, body }))),
    );
  });
  request.flushHeaders();
  return { request, result };
}

export function openUpload({ url }, user, { purpose = 'work', headers } = {}) {
  return openRequest(`${url}/files?purpose=${purpose}`, {
    Authorization: `Bearer ${user.accessToken}`,
    'Content-Type': MULTIPART_TYPE,
    ...headers,
  });
}

/** Sends the first 10 kB of a photo and leaves the request open. */
export async function startPartialUpload(server, user, options) {
  const upload = openUpload(server, user, options);
  upload.request.write(FORM_START);
  upload.request.write(Buffer.concat([await createTestJpeg()], 10_000));
  return upload;
}

export function waitForPartialFile(server) {
  return waitUntil(async () => (await listMediaFiles(server)).includes('upload'));
}
