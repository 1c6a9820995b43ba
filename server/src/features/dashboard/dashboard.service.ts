import type { JsonText } from '../../db/json-text.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import { getDashboardQuery } from './dashboard.query.ts';
import type { Dashboard } from './dashboard.schemas.ts';

export async function getDashboard(
  { database }: Dependencies,
  userId: string,
): Promise<JsonText<Dashboard>> {
  const [row] = await getDashboardQuery(database).execute({ userId });
  return requireRecord(row, 'user', userId).dashboard;
}
