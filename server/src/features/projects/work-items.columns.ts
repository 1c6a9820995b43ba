import { getTableColumns } from 'drizzle-orm';
import { files } from '../../db/schema/files.ts';
import { workItems } from '../../db/schema/projects.ts';

/** The fields of a `WorkItem`, from `work_items` joined with `files`. */
export const workItemColumns = {
  ...getTableColumns(workItems),
  mime: files.mime,
  sizeBytes: files.sizeBytes,
  width: files.width,
  height: files.height,
  pageCount: files.pageCount,
  thumbhash: files.thumbhash,
};
