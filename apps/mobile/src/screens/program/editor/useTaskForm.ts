import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { taskFieldsSchema } from '@netrota/core/api/program';
import { studyItemSchema } from '@netrota/core/api/programPriorities';
import type { TaskKind } from '@netrota/core/domain/program';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { DraftTask } from './draftTasks';

export const DEFAULT_TARGET_QUESTIONS: Record<TaskKind, number> = { study: 0, questions: 30, review: 0 };

const taskFormSchema = taskFieldsSchema.extend({ item: studyItemSchema, days: z.array(z.string()).min(1) });
export type TaskForm = UseFormReturn<
  z.input<typeof taskFormSchema>,
  unknown,
  z.output<typeof taskFormSchema>
>;

export function useTaskForm(day: string, task?: DraftTask): TaskForm {
  return useSchemaForm(taskFormSchema, {
    item: task,
    kind: task?.kind ?? 'questions',
    targetQuestions: task?.targetQuestions ?? DEFAULT_TARGET_QUESTIONS.questions,
    note: task?.note ?? '',
    days: [day],
  });
}
