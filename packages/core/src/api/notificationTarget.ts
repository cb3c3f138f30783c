import { z } from 'zod';

/** What a tap on a notification opens, for the student that the notification is about. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('examResult'), examId: z.string() }),
  z.object({ type: z.literal('absences') }),
  z.object({ type: z.literal('homework') }),
  z.object({ type: z.literal('program'), weekStart: z.string() }),
  z.object({ type: z.literal('quiz'), quizId: z.string() }),
  z.object({ type: z.literal('lesson'), slotId: z.string(), date: z.string() }),
  z.object({ type: z.literal('announcement'), announcementId: z.string() }),
]);
export type NotificationTarget = z.output<typeof notificationTargetSchema>;
