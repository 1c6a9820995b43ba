import { getTableColumns } from 'drizzle-orm';
import { materialPositions } from '../../db/schema/study.ts';

const { userId, ...publicColumns } = getTableColumns(materialPositions);

/** The fields of a `MaterialPosition`. */
export const positionColumns = publicColumns;
