import { z } from 'zod';
import { defineRoute } from './route';

export const healthRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 when the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
