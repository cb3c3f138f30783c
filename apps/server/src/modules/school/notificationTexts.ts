import type { Absence } from '@netrota/core/api/schoolAbsences';
import type { HomeworkFields } from '@netrota/core/api/schoolHomework';
import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import type { Locale } from '@netrota/core/domain/curriculum';
import { FORMATTERS } from '@netrota/core/domain/formatter';
import { getGivenName } from '@netrota/core/domain/text';
import type { NotificationText, StudentRecipient } from '../notifications/notify';

export type HomeworkEvent = 'assigned' | 'rescheduled';

const TURKISH_TEXTS = {
  marks: { present: 'var', absent: 'yok', late: 'geç', excused: 'izinli' },
  homework: { assigned: 'Yeni ödev', rescheduled: 'Ödevin son günü değişti' },
  rejection: 'Yoklama düzeltme bekliyor',
  formatHour: (hour: number) => `${hour}. ders`,
  formatAbsence: (name: string, hour: number) => `${name} ${hour}. derse katılmadı`,
  formatAbsences: (name: string, lessonCount: number) => `${name} ${lessonCount} ders saatine katılmadı`,
  formatLateness: (name: string) => `${name} derse geç kaldı`,
  formatCorrection: (name: string) => `${name} için yoklama düzeltildi`,
  formatDueDate: (date: string) => `Son gün ${date}`,
};

const TEXTS: Record<Locale, typeof TURKISH_TEXTS> = {
  tr: TURKISH_TEXTS,
  en: {
    marks: { present: 'present', absent: 'absent', late: 'late', excused: 'excused' },
    homework: { assigned: 'New homework', rescheduled: 'Homework due date changed' },
    rejection: 'Attendance needs correcting',
    formatHour: (hour) => `Lesson ${hour}`,
    formatAbsence: (name, hour) => `${name} missed lesson ${hour}`,
    formatAbsences: (name, lessonCount) => `${name} missed ${lessonCount} lessons`,
    formatLateness: (name) => `${name} was late for class`,
    formatCorrection: (name) => `Attendance corrected for ${name}`,
    formatDueDate: (date) => `Due ${date}`,
  },
};

function formatMarks(locale: Locale, date: string, marks: Absence[]): string {
  const texts = TEXTS[locale];
  const { formatDate, formatSubject } = FORMATTERS[locale];
  const descriptions = marks.map(
    ({ hour, subjectId, mark }) =>
      `${texts.formatHour(hour)} ${formatSubject(subjectId)} (${texts.marks[mark]})`,
  );
  return `${formatDate(date, 'medium')} · ${descriptions.join(', ')}`;
}

function formatAbsenceTitle(locale: Locale, name: string, marks: Absence[]): string {
  const texts = TEXTS[locale];
  const absences = marks.filter(({ mark }) => mark === 'absent');
  const [firstAbsence] = absences;
  if (!firstAbsence) return texts.formatLateness(name);
  return absences.length === 1
    ? texts.formatAbsence(name, firstAbsence.hour)
    : texts.formatAbsences(name, absences.length);
}

export function createAbsenceText(
  { locale, studentName }: StudentRecipient,
  date: string,
  marks: Absence[],
): NotificationText {
  return {
    title: formatAbsenceTitle(locale, getGivenName(studentName), marks),
    body: formatMarks(locale, date, marks),
  };
}

export function createCorrectionText(
  { locale, studentName }: StudentRecipient,
  date: string,
  marks: Absence[],
): NotificationText {
  return {
    title: TEXTS[locale].formatCorrection(getGivenName(studentName)),
    body: formatMarks(locale, date, marks),
  };
}

/** The reason is left out: it can name a student, and the notification would outlive that student's erasure. */
export function createRejectionText(
  locale: Locale,
  { className, date, hour }: Pick<LessonSummary, 'className' | 'date' | 'hour'>,
): NotificationText {
  const { rejection, formatHour } = TEXTS[locale];
  return {
    title: rejection,
    body: `${className} · ${FORMATTERS[locale].formatDate(date, 'medium')} · ${formatHour(hour)}`,
  };
}

export function createHomeworkText(
  { locale, role, studentName }: StudentRecipient,
  event: HomeworkEvent,
  { title, dueDate, subjectId }: HomeworkFields & { subjectId: string },
): NotificationText {
  const { homework, formatDueDate } = TEXTS[locale];
  const { formatDate, formatSubject } = FORMATTERS[locale];
  return {
    title: role === 'parent' ? `${getGivenName(studentName)}: ${homework[event]}` : homework[event],
    body: `${formatSubject(subjectId)} · ${title} · ${formatDueDate(formatDate(dueDate, 'medium'))}`,
  };
}
