import { useTranslation } from 'react-i18next';
import { addDaysToDate, getTurkeyDate, getTurkeyTime } from '@netrota/core/domain/dates';
import { useFormatter } from './useFormatter';
import { useToday } from './useTurkeyClock';

interface InstantFormatter {
  /** "Bugün", "Dün", "Yarın" or "3 Ocak". */
  formatRelativeDate: (date: string) => string;
  /** The relative date and the time in Turkey: "Dün 11.20". */
  formatInstant: (instant: string | number) => string;
}

export function useInstantFormatter(): InstantFormatter {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();

  function formatRelativeDate(date: string): string {
    if (date === today) return t('today');
    if (date === addDaysToDate(today, -1)) return t('yesterday');
    if (date === addDaysToDate(today, 1)) return t('tomorrow');
    return formatDate(date, 'medium');
  }

  function formatInstant(instant: string | number): string {
    const value = new Date(instant);
    return `${formatRelativeDate(getTurkeyDate(value))} ${formatTime(getTurkeyTime(value))}`;
  }

  return { formatRelativeDate, formatInstant };
}
