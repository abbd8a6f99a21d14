import {defineRoute} from '../../http/route';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    auth: 'none',
    async handle({context}) {
      await context.pool.query('select 1');
    },
  }),
];
