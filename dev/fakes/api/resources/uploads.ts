import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { FakeDatabase } from '../database';
import { defineRoute } from '../define-route';
import { storeFile } from './file-storage';

function getPartialPath({ mediaDirectory }: FakeDatabase, id: string): string {
  return path.join(mediaDirectory, `${id}.partial`);
}

export const uploadRoutes = [
  defineRoute('POST /uploads', (database, { body: { fileKey: id, sizeBytes } }) => {
    if (database.files.findRow({ id })) return { status: 'stored' as const };
    const bytes = new Uint8Array(readFileSync(getPartialPath(database, id), { flag: 'a+' }));
    if (bytes.length < sizeBytes) return { status: 'receiving' as const, id, offset: bytes.length };
    storeFile(database, bytes, { fileKey: id });
    return { status: 'processing' as const };
  }),

  defineRoute('PATCH /uploads/{id}', async (database, { params, body }) => {
    const bytes = new Uint8Array(await new Blob([body]).arrayBuffer());
    appendFileSync(getPartialPath(database, params.id), bytes);
  }),

  defineRoute('GET /me/storage', () => ({ usedBytes: 0, limitBytes: 10_000_000_000 })),
];
