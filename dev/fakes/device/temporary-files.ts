import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const HEADERS: Record<string, string> = {
  'image/jpeg': '\xff\xd8\xff',
  'image/png': '\x89PNG',
  'image/heic': '\0\0\0\0ftypheic',
  'image/webp': 'RIFF\0\0\0\0WEBPVP8 ',
  'image/avif': '\0\0\0\0ftypavif',
  'image/gif': 'GIF89a',
  'image/apng': '\x89PNG acTL',
  'application/pdf': '%PDF',
  'video/mp4': '\0\0\0\0ftypisom',
  'video/quicktime': '\0\0\0\0ftypqt  ',
};

/** A fake file is the header of its type and then this JSON, so a 1 GB video takes a few bytes. */
export interface FakeFileContent {
  mime: string;
  sizeBytes: number;
  width: number;
  height: number;
  isDecodable: boolean;
}

/** Returns the file's URI. By default the file is a JPEG of 1600 × 1200. */
export function writeTemporaryFile(
  directory: string,
  values: Partial<FakeFileContent> = {},
): string {
  const defaults = { mime: 'image/jpeg', sizeBytes: 400_000, width: 1600, height: 1200 };
  const content: FakeFileContent = { ...defaults, isDecodable: true, ...values };
  const path = join(directory, randomUUID());
  writeFileSync(path, (HEADERS[content.mime] ?? '') + JSON.stringify(content), 'latin1');
  return pathToFileURL(path).href;
}

export function readTemporaryFile(uri: string): FakeFileContent {
  const text = readFileSync(fileURLToPath(uri), 'latin1');
  return JSON.parse(text.slice(text.indexOf('{'))) as FakeFileContent;
}
