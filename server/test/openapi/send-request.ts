import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { createTestJpeg } from '../support/media-fixtures.ts';
import { encodeFileForm, MULTIPART_TYPE } from '../support/open-requests.ts';

const fileForm = encodeFileForm(await createTestJpeg());

function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return value?.raw ?? encodeURIComponent(text.toWellFormed());
}

function encodeQuery(query) {
  return Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`))
    .join('&');
}

/** Uses node:http, because other clients repair a malformed URL. */
export async function sendRequest({ url }, operation, { header, path, query, body, raw }) {
  const isUpload = operation.contentTypes.includes('multipart/form-data');
  const content = raw.body ?? (isUpload ? fileForm : JSON.stringify(body));
  const pathname = operation.path.replace(/{(\w+)}/g, (_match, name) => encodeUrlValue(path[name]));
  const request = createRequest(url, {
    method: operation.method,
    path: `${pathname}?${encodeQuery(query)}`,
    headers: {
      'Content-Type': isUpload ? MULTIPART_TYPE : 'application/json',
      'Content-Length': Buffer.byteLength(content),
      ...header,
    },
  });
  const [response] = await once(request.end(content), 'response');
  return { status: response.statusCode, etag: response.headers.etag, text: await text(response) };
}
