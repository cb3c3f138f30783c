import type { FastifyInstance } from 'fastify';
import { scheduleRoutes } from '@netrota/core/api/schedule';
import { registerRoute } from '../../http/registerRoute';
import { getClassSchedule } from './queries';
import { createSlot, deleteSlot, updateSlot } from './service';

export function registerScheduleRoutes(app: FastifyInstance): void {
  registerRoute(app, scheduleRoutes.getClassSchedule, (transaction, { params }) =>
    getClassSchedule(transaction, params.classId),
  );

  registerRoute(app, scheduleRoutes.createSlot, async (transaction, { body }) => ({
    id: await createSlot(transaction, body),
  }));

  registerRoute(app, scheduleRoutes.updateSlot, (transaction, { params, body }) =>
    updateSlot(transaction, params.slotId, body),
  );

  registerRoute(app, scheduleRoutes.deleteSlot, (transaction, { params }) =>
    deleteSlot(transaction, params.slotId),
  );
}
