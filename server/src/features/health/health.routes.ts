import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { respondWithJson } from '../../http/responders.ts';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the server can reach PostgreSQL',
    method: 'get',
    path: '/health',
    access: 'public',
    responder: respondWithJson(z.object({ status: z.literal('ok') })),
    async handler({ database }) {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
