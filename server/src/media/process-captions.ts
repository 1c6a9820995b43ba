import { isUtf8 } from 'node:buffer';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { SRT_MIME, WEBVTT_MIME } from '../features/files/files.rules.ts';
import { ApiError } from '../http/api-error.ts';
import type { MediaProperties, MediaTask } from './media-task.ts';
import { isWebVtt } from './normalize-captions.ts';
import { parseCaptions } from './parse-captions.ts';

export async function processCaptions({ paths }: MediaTask): Promise<MediaProperties> {
  const bytes = await readFile(paths.upload);
  if (!isUtf8(bytes)) {
    throw new ApiError('captions_encoding_unsupported', 'caption file is not encoded as UTF-8');
  }
  const text = new TextDecoder().decode(bytes);
  const cues = await parseCaptions(text);

  await writeFile(paths.text, JSON.stringify({ cues }));
  await rename(paths.upload, paths.original);
  return { mime: isWebVtt(text) ? WEBVTT_MIME : SRT_MIME };
}
