import { FORMATTERS } from '@netrota/core/domain/formatter';
import type { UserTransaction } from '../../db/runUserTransaction';
import { notifyAboutStudents } from '../notifications/notify';

const TEXTS = {
  tr: {
    created: 'Haftalık program hazır',
    updated: 'Haftalık program güncellendi',
    formatWeek: (date: string) => `${date} haftası`,
  },
  en: {
    created: 'The weekly program is ready',
    updated: 'The weekly program was updated',
    formatWeek: (date: string) => `Week of ${date}`,
  },
};

export function notifyProgramsSaved(
  transaction: UserTransaction,
  versionsByStudentId: Map<string, number>,
  weekStart: string,
): Promise<void> {
  return notifyAboutStudents(transaction, {
    kind: 'program',
    studentIds: [...versionsByStudentId.keys()],
    audience: ['student', 'parent'],
    target: { type: 'program', weekStart },
    createText: ({ role, locale, studentId, studentName }) => {
      const texts = TEXTS[locale];
      const week = texts.formatWeek(FORMATTERS[locale].formatDate(weekStart, 'medium'));
      return {
        title: versionsByStudentId.get(studentId) === 1 ? texts.created : texts.updated,
        body: role === 'parent' ? `${studentName} · ${week}` : week,
      };
    },
  });
}
