import { z } from 'zod';
import { EXAM_TYPES, SUBJECTS } from '../domain/curriculum';
import { MAX_LINE_LENGTH, MAX_NUMBER_FIELD_LENGTH } from '../domain/opticalLayout';
import { defineRoute } from './route';
import {
  createPageSchema,
  createRuleOptions,
  hasUniqueValues,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  subjectIdSchema,
} from './schemas';

const offsetSchema = z.int().min(0).lt(MAX_LINE_LENGTH);

const layoutFieldsSchema = z
  .object({
    studentNumber: z
      .object({ offset: offsetSchema, length: z.int().min(1).max(MAX_NUMBER_FIELD_LENGTH) })
      .nullable(),
    fullName: z.object({ offset: offsetSchema, length: z.int().min(1).max(MAX_NAME_LENGTH) }).nullable(),
    bookletOffset: offsetSchema.nullable(),
    sections: z
      .array(z.object({ subjectId: subjectIdSchema, offset: offsetSchema }))
      .max(SUBJECTS.length)
      .refine(
        (rows) => hasUniqueValues(rows.map((row) => row.subjectId)),
        createRuleOptions('duplicate_value'),
      ),
  })
  .refine(
    ({ studentNumber, fullName, sections }) => (studentNumber ?? fullName) !== null && sections.length > 0,
    createRuleOptions('incomplete_layout'),
  );

export const layoutInputSchema = z.object({
  name: nameSchema,
  examType: z.enum(EXAM_TYPES),
  fields: layoutFieldsSchema,
});

const layoutParamsSchema = z.object({ layoutId: idSchema });

export const opticalLayoutRoutes = {
  listLayouts: defineRoute({
    method: 'GET',
    path: '/optical-layouts',
    summary: "List the institution's optical layouts by name, then the built-in one",
    access: ['admin'],
    response: createPageSchema(layoutInputSchema.extend({ id: z.string() })),
  }),
  saveLayout: defineRoute({
    method: 'PUT',
    path: '/optical-layouts/:layoutId',
    summary: 'Create or replace an optical layout; its offsets are zero-based',
    access: ['admin'],
    params: layoutParamsSchema,
    body: layoutInputSchema,
  }),
  deleteLayout: defineRoute({
    method: 'DELETE',
    path: '/optical-layouts/:layoutId',
    summary: 'Delete an optical layout; the results that it read stay',
    access: ['admin'],
    params: layoutParamsSchema,
  }),
};
