import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import { getSubjectName, getTopicName, type Locale, type TopicReference } from './curriculum';

const DATE_PATTERNS = {
  /** 8 Oca */
  short: 'd MMM',
  /** 8 Ocak */
  medium: 'd MMMM',
  /** 8 Ocak 2027 */
  long: 'd MMMM yyyy',
  /** 8 Ocak Cuma */
  withWeekday: 'd MMMM EEEE',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  dayOfMonth: 'd',
  shortMonth: 'MMM',
};

const ENGLISH_DATE_PATTERNS = { ...DATE_PATTERNS, withWeekday: 'EEEE d MMMM' };

/** Indexed from Sunday. date-fns abbreviates Saturday as "Cts", which Turkish calendars do not use. */
const TURKISH_SHORT_WEEKDAYS = ['Paz', 'Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt'] as const;

const TURKISH_DATE_LOCALE: typeof tr = {
  ...tr,
  localize: {
    ...tr.localize,
    day: (day, options) =>
      options?.width === 'abbreviated' ? TURKISH_SHORT_WEEKDAYS[day] : tr.localize.day(day, options),
  },
};

/** Turns values into the text that users see, in the app, in notifications and in reports. */
export interface Formatter {
  formatNet: (net: number) => string;
  formatSignedNet: (net: number) => string;
  formatNumber: (value: number) => string;
  formatPercent: (percent: number) => string;
  /** `date` is `YYYY-MM-DD`. */
  formatDate: (date: string, style: keyof typeof DATE_PATTERNS) => string;
  /** `time` is `HH:mm`. */
  formatTime: (time: string) => string;
  formatSubject: (subjectId: string) => string;
  formatTopic: (topic: TopicReference) => string;
}

function createFormatter(locale: Locale): Formatter {
  const isTurkish = locale === 'tr';
  const datePatterns = isTurkish ? DATE_PATTERNS : ENGLISH_DATE_PATTERNS;
  const netFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const formatNet = (net: number): string => netFormat.format(net).replace('-', '−');
  return {
    formatNet,
    formatSignedNet: (net) => (net > 0 ? `+${formatNet(net)}` : formatNet(net)),
    formatNumber: (value) => numberFormat.format(value).replace('-', '−'),
    formatPercent: (percent) => (isTurkish ? `%${percent}` : `${percent}%`),
    formatDate: (date, style) =>
      format(parseISO(date), datePatterns[style], {
        locale: isTurkish ? TURKISH_DATE_LOCALE : enGB,
      }),
    formatTime: (time) => (isTurkish ? time.replace(':', '.') : time),
    formatSubject: (subjectId) => getSubjectName(subjectId, locale),
    formatTopic: (topic) => getTopicName(topic, locale),
  };
}

export const FORMATTERS: Record<Locale, Formatter> = { tr: createFormatter('tr'), en: createFormatter('en') };
