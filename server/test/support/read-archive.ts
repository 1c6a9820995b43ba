import { buffer } from 'node:stream/consumers';
import { fromBuffer } from 'yauzl-promise';

/** Maps each path in a ZIP archive to its content, as `readContent` reads it from a stream. */
export async function readArchive(bytes, readContent = buffer) {
  const contents = {};
  for await (const entry of await fromBuffer(bytes)) {
    contents[entry.filename] = await readContent(await entry.openReadStream());
  }
  return contents;
}
