import { getTableColumns } from 'drizzle-orm';
import { comments } from '../../db/schema/comments.ts';
import { selectUserName } from '../users/select-user-name.ts';

const { creationOrder, ...publicColumns } = getTableColumns(comments);

/** The fields of a `Comment`. */
export const commentColumns = { ...publicColumns, authorName: selectUserName(comments.authorId) };
