import { users } from '../../db/schema/users.ts';

/** The columns of `userSchema`, for `select` and `returning`. */
export const userSelection = {
  id: users.id,
  email: users.email,
  fullName: users.fullName,
  phone: users.phone,
  role: users.role,
  programmeInterest: users.programmeInterest,
  photoKey: users.photoKey,
  bio: users.bio,
  createdAt: users.createdAt,
};

/** The same columns, for the `columns` option of a relational query. */
export const userColumns = Object.fromEntries(
  Object.keys(userSelection).map((name) => [name, true]),
) as Record<keyof typeof userSelection, true>;
