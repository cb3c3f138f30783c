import { addDaysToDate } from '@netrota/core/domain/dates';
import type { TimeRange } from '@netrota/core/domain/schedule';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { joinDetails } from '../../utils/joinDetails';

const SUBJECT_ABBREVIATION_LENGTH = 3;
// Any Monday gives the names of the weekdays.
const REFERENCE_MONDAY = '2024-01-01';

interface LessonFormatter {
  /** `weekday` is 1 for Monday to 7 for Sunday. */
  formatWeekday: (weekday: number, style?: 'weekday' | 'shortWeekday') => string;
  /** "3. ders" */
  formatHour: (hour: number) => string;
  /** "10.40–11.20" */
  formatTimeRange: (range: TimeRange) => string;
  /** "8-A · Matematik" */
  formatLessonTitle: (lesson: { className: string; subjectId: string }) => string;
  /** "Dün · 3. ders" */
  formatLessonDate: (lesson: { date: string; hour: number }) => string;
  /** "Mat" */
  abbreviateSubject: (subjectId: string) => string;
}

export function useLessonFormatter(): LessonFormatter {
  const { t } = useTranslation('schedule');
  const { formatDate, formatSubject, formatTime } = useFormatter();
  const { formatRelativeDate } = useInstantFormatter();
  const formatHour = (hour: number): string => t('hour', { hour });
  return {
    formatHour,
    formatWeekday: (weekday, style = 'weekday') =>
      formatDate(addDaysToDate(REFERENCE_MONDAY, weekday - 1), style),
    formatTimeRange: ({ start, end }) => `${formatTime(start)}–${formatTime(end)}`,
    formatLessonTitle: ({ className, subjectId }) => joinDetails(className, formatSubject(subjectId)),
    formatLessonDate: ({ date, hour }) => joinDetails(formatRelativeDate(date), formatHour(hour)),
    abbreviateSubject: (subjectId) => formatSubject(subjectId).slice(0, SUBJECT_ABBREVIATION_LENGTH),
  };
}
