import { QueryBuilder } from 'drizzle-orm/pg-core';

/** Builds a subquery without a connection. It does not inherit the outer query's `casing`. */
export const subquery = new QueryBuilder({ casing: 'snake_case' });
