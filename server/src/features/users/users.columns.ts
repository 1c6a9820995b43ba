import { users } from '../../db/schema/users.ts';

/** The columns of `userSchema`, for `select` and `returning`. */
export const userColumns = {
  id: users.id,
  email: users.email,
  fullName: users.fullName,
  phone: users.phone,
  role: users.role,
  programmeInterest: users.programmeInterest,
  photoKey: users.photoKey,
  bio: users.bio,
  isNotificationMailEnabled: users.isNotificationMailEnabled,
  createdAt: users.createdAt,
};

/** The same columns, for a relational query. */
export const USER_SELECTION = {
  columns: Object.fromEntries(Object.keys(userColumns).map((name) => [name, true])) as Record<
    keyof typeof userColumns,
    true
  >,
};
