import { z } from 'zod';
import { isSubjectId } from '../domain/curriculum';

export const MAX_NAME_LENGTH = 100;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_LENGTH = 100;
/** Fits nanoseconds and an offset. */
const MAX_INSTANT_LENGTH = 35;
const MAX_CURSOR_LENGTH = 15;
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

/** PostgreSQL can store neither the NUL character nor a lone surrogate. */
export const storableStringSchema = z
  .string()
  .refine((text) => !/[\0\ud800-\udfff]/u.test(text), createRuleOptions('invalid_character'));

/** Trimmed text. */
export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return storableStringSchema.trim().min(minLength).max(maxLength);
}

export function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().min(1).max(MAX_EMAIL_LENGTH).check(z.email());
export const dateSchema = z.iso.date().regex(/^20/);
export const timeSchema = z.iso.time({ precision: -1 }).max('HH:mm'.length);
export const instantSchema = z.iso.datetime({ offset: true }).max(MAX_INSTANT_LENGTH).regex(/^20/);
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
  cursor: z.string().max(MAX_CURSOR_LENGTH).regex(/^\d+$/).optional(),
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
