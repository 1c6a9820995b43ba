import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/api-error.ts';
import type { CreateResult } from '../http/responders.ts';
import { acquireAdvisoryLock } from './advisory-lock.ts';
import type { Database, Transaction } from './database.ts';

interface CreateOperation<Row> {
  /** The client-generated id, when the request has one. */
  id: string | undefined;
  /** Looks the record up by `id` alone, whichever parent or user it belongs to. */
  findRecord(transaction: Transaction, id: string): Promise<Row | undefined>;
  /** True when an existing record has the parent or owner that this request would give it. */
  matchesRequest(record: Row): boolean;
  insertRecord(transaction: Transaction, id: string): Promise<Row>;
}

/** Runs an idempotent create in a transaction: a repeated `id` returns the existing record. */
export function createRecordOnce<Row>(
  database: Database,
  { id, findRecord, matchesRequest, insertRecord }: CreateOperation<Row>,
): Promise<CreateResult<Row>> {
  return database.transaction(async (transaction) => {
    if (id) {
      // No row exists to lock yet, so concurrent repeats queue on the id itself.
      await acquireAdvisoryLock(transaction, id);
      const record = await findRecord(transaction, id);
      if (record && matchesRequest(record)) return { record, isCreated: false };
      if (record) {
        throw new ApiError('id_taken', `id ${id} belongs to another record`, {
          fieldErrors: { id: 'id_taken' },
        });
      }
    }
    return { record: await insertRecord(transaction, id ?? randomUUID()), isCreated: true };
  });
}
