import type { Duration } from 'date-fns';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { formatDuration } from 'date-fns/formatDuration';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { milliseconds } from 'date-fns/milliseconds';
import type { CodePurpose } from '@netrota/core/api/invites';
import type { Locale } from '@netrota/core/domain/curriculum';

const CODE_LIFETIMES: Record<CodePurpose, Duration> = { invite: { days: 14 }, reset: { hours: 1 } };
const DATE_LOCALES = { tr, en: enGB };

export function calculateCodeExpiry(purpose: CodePurpose, issuedAt: Date): Date {
  return addMilliseconds(issuedAt, milliseconds(CODE_LIFETIMES[purpose]));
}

export function formatCodeLifetime(purpose: CodePurpose, locale: Locale): string {
  return formatDuration(CODE_LIFETIMES[purpose], { locale: DATE_LOCALES[locale] });
}
