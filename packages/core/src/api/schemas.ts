import { z } from 'zod';
import { isSubjectId } from '../domain/curriculum';

export const MAX_NAME_LENGTH = 100;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_LENGTH = 100;
const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

/**
 * Options for `.refine()` that name the violated rule. The API reports `code` in the error's details,
 * and a form shows its translation (`errors:<code>`) beside the field at `path`.
 */
export function createRuleOptions(
  code: string,
  ...path: string[]
): { params: { code: string }; path: string[] } {
  return { params: { code }, path };
}

/** Trimmed text. PostgreSQL cannot store the NUL character. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), createRuleOptions('invalid_character'));
}

export function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().min(1).max(MAX_EMAIL_LENGTH).check(z.email());
export const dateSchema = z.iso.date().regex(/^20/);
export const timeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso.datetime({ offset: true }).regex(/^20/);
export const subjectIdSchema = z
  .string()
  .max(MAX_CODE_LENGTH)
  .refine(isSubjectId, createRuleOptions('unknown_subject'));
export const topicIdSchema = createTextSchema(MAX_CODE_LENGTH);

export const studentParamsSchema = z.object({ studentId: idSchema });

/** A client that sends the new row's `id` can retry a create without making a duplicate. */
export const clientIdSchema = idSchema.optional();
export const createdSchema = z.object({ id: z.string() });

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
