import { createKeyDraft, type KeyQuestion } from '@netrota/core/domain/answerKey';
import { getSubjectName, getTopicName } from '@netrota/core/domain/curriculum';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { getExam } from '../../exams/queries';
import type { Workbook } from '../../imports/grid/writeWorkbook';
import { listOwnTopics } from '../../topics/queries';
import { getStoredKey } from '../storedKey';

const LABELS = {
  tr: {
    subject: 'Ders',
    number: 'A Soru',
    bookletB: 'B Soru',
    answer: 'Cevap',
    topic: 'Konu',
    cancelled: 'İptal',
  },
  en: {
    subject: 'Subject',
    number: 'Booklet A',
    bookletB: 'Booklet B',
    answer: 'Answer',
    topic: 'Topic',
    cancelled: 'Cancelled',
  },
};

type TemplateRow = KeyQuestion & { subjectId: string };

export async function getKeyTemplate(
  { db, user }: UserTransaction,
  examId: string,
): Promise<Workbook<TemplateRow>> {
  const exam = await getExam(db, examId);
  const draft = createKeyDraft(exam.sections, await getStoredKey(db, examId));
  const ownTopics = await listOwnTopics(db, user.institutionId);
  const labels = LABELS[user.locale];

  function findTopicName({ topicId }: TemplateRow): string | null {
    const topicName = ownTopics.find((topic) => topic.topicId === topicId)?.topicName ?? '';
    return topicId && getTopicName({ topicId, topicName }, user.locale);
  }

  return {
    name: exam.title,
    rows: draft.flatMap(({ subjectId, questions }) =>
      questions.map((question) => ({ ...question, subjectId })),
    ),
    columns: [
      { label: labels.subject, width: 26, getValue: (row) => getSubjectName(row.subjectId, user.locale) },
      { label: labels.number, getValue: (row) => row.number },
      { label: labels.bookletB, getValue: (row) => row.bookletBNumber },
      { label: labels.answer, getValue: (row) => row.answer ?? (row.cancellation && labels.cancelled) },
      { label: labels.topic, width: 50, format: 'text', getValue: findTopicName },
    ],
  };
}
