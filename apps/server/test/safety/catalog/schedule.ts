import { scheduleRoutes } from '@netrota/core/api/schedule';
import { CLASS_READERS } from '../support/callers';
import { defineExample } from '../support/example';
import type { ExampleContext } from '../support/exampleContext';
import { createClass } from './classes';

/** A new class and a new teacher have no slot that could overlap. */
async function createSlotFields(context: ExampleContext) {
  return {
    classId: await createClass(context),
    teacherId: (await context.createUser({ role: 'teacher' })).id,
    subjectId: 'lgs_math',
    weekday: 1,
    hour: 1,
    start: '09:00',
    end: '09:40',
  };
}

async function createSlotInput(context: ExampleContext) {
  const fields = await createSlotFields(context);
  const slotId = await context.createResource('admin', '/schedule-slots', fields);
  return { params: { slotId }, body: { ...fields, end: '09:45' } };
}

export const scheduleExamples = [
  defineExample(scheduleRoutes.getClassSchedule, CLASS_READERS),
  defineExample(scheduleRoutes.createSlot, ['admin'], async (context) => ({
    body: await createSlotFields(context),
  })),
  defineExample(scheduleRoutes.updateSlot, ['admin'], createSlotInput),
  defineExample(scheduleRoutes.deleteSlot, ['admin'], async (context) => ({
    params: (await createSlotInput(context)).params,
  })),
];
