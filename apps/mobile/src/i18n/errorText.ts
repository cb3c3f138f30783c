import type { z } from 'zod';
import { RequestError, type RequestErrorCode } from '../services/RequestError';
import { i18n } from '.';

/** The text of an API error code or of a validation rule's code. */
export function getErrorCodeText(code: string, details: object = {}): string {
  return i18n.t(`errors.${code}`, { replace: details, defaultValue: i18n.t('errors.internal_error') });
}

export function getErrorText(error: unknown): string {
  return error instanceof RequestError
    ? getErrorCodeText(error.code, error.details)
    : i18n.t('errors.internal_error');
}

/** The text beside a form field for a zod issue. */
export function getIssueText(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'custom') return getErrorCodeText(String(issue.params?.code));
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return i18n.t('validation.required');
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const limit = Number(issue.code === 'too_small' ? issue.minimum : issue.maximum);
    const origin = issue.origin === 'string' ? 'string' : 'number';
    return i18n.t(`validation.${issue.code}.${issue.origin === 'array' ? 'array' : origin}`, { limit });
  }
  const isEmailIssue = issue.code === 'invalid_format' && issue.format === 'email';
  return i18n.t(isEmailIssue ? 'validation.email' : 'validation.invalid');
}

export function findErrorField<Field extends string>(
  error: unknown,
  fieldsByCode: Partial<Record<RequestErrorCode, Field>>,
): Field | undefined {
  const [, field] =
    Object.entries(fieldsByCode).find(([code]) => error instanceof RequestError && error.code === code) ?? [];
  return field;
}

/** Puts the text of a failed request under the field that its code concerns, or under `form`. */
export function assignErrorText<Field extends string>(
  error: unknown,
  fieldsByCode: Partial<Record<RequestErrorCode, Field>>,
): Partial<Record<Field | 'form', string>> {
  const texts: Partial<Record<Field | 'form', string>> = {};
  if (error) texts[findErrorField(error, fieldsByCode) ?? 'form'] = getErrorText(error);
  return texts;
}
