import { z } from 'zod';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    tags: ['Health'],
    access: 'public',
    response: z.object({ status: z.string() }),
    async handler({ db }) {
      await db.query('SELECT 1');
      return { status: 'ok' };
    },
  }),
];
