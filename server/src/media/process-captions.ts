import { readFile, rename, writeFile } from 'node:fs/promises';
import { SRT_MIME, WEBVTT_MIME } from '../features/files/files.rules.ts';
import { ApiError } from '../http/api-error.ts';
import type { MediaProperties, MediaTask } from './media-task.ts';
import { isWebVtt } from './normalize-captions.ts';
import { parseCaptions } from './parse-captions.ts';

const ENCODING_BY_BYTE_ORDER_MARK: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

/** Refuses legacy code pages, which the bytes do not identify: a wrong guess would garble the text. */
function decodeCaptions(bytes: Buffer): string {
  const encoding = ENCODING_BY_BYTE_ORDER_MARK[bytes.toString('hex', 0, 2)] ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError('captions_encoding_unsupported', `caption file is not valid ${encoding}`);
  }
}

export async function processCaptions({ paths }: MediaTask): Promise<MediaProperties> {
  const text = decodeCaptions(await readFile(paths.upload));
  const cues = await parseCaptions(text);

  await writeFile(paths.text, JSON.stringify({ cues }));
  await rename(paths.upload, paths.original);
  return { mime: isWebVtt(text) ? WEBVTT_MIME : SRT_MIME };
}
