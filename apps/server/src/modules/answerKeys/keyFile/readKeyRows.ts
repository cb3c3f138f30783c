import { MAX_KEY_ROW_COUNT } from '@netrota/core/api/answerKeys';
import {
  findBySubject,
  listAnswerOptions,
  MAX_QUESTION_NUMBER,
  type AnswerOption,
} from '@netrota/core/domain/answerKey';
import type { ExamType } from '@netrota/core/domain/curriculum';
import { ApiError } from '../../../http/ApiError';
import type { StoredExam } from '../../exams/queries';
import { combineLabels, createLabelLookup, foldLabel } from '../../imports/columns/labels';
import type { Grid } from '../../imports/grid/grid';
import { listSubjectLabels } from '../../imports/results/resultLabels';
import { readRecords, type RecordSet } from '../../imports/rows/convertRecords';
import { parseInteger } from '../../imports/rows/numbers';
import { InvalidRowError } from '../../imports/rows/rowErrors';
import { createTable, findCell, getHeaderCells, type Cell, type Table } from '../../imports/rows/table';

const NUMBER_LABELS = ['soru', 'soru no', 'soru numarası', 'question', 'question no', 'question number'];
const LABELS_BY_FIELD = {
  subject: ['ders', 'ders adı', 'subject'],
  number: [...combineLabels(['', 'a', 'a kitapçığı'], NUMBER_LABELS), 'a kitapçığı', 'booklet a'],
  bookletBNumber: [
    ...combineLabels(['b', 'b kitapçığı'], [...NUMBER_LABELS, 'karşılığı']),
    'b kitapçığı',
    'booklet b',
  ],
  answer: ['cevap', 'doğru cevap', 'cevap anahtarı', 'yanıt', 'doğru yanıt', 'answer', 'correct answer'],
  topic: ['konu', 'konu adı', 'topic'],
  objective: ['kazanım', 'kazanım 1', 'kazanım adı'],
};
const REQUIRED_FIELDS = ['subject', 'number', 'answer'];
const CANCELLED_ANSWERS = ['iptal', 'cancelled'];

export const KEY_HEADER_LABELS = Object.values(LABELS_BY_FIELD).flat();
const findField = createLabelLookup(Object.entries(LABELS_BY_FIELD));

export interface KeyRow {
  subjectId: string;
  /** Folded. Several labels can name one subject: `Matematik` and `Geometri`. */
  subjectLabel: string;
  number: number;
  bookletBNumber: number | null;
  /** `null` for a cancelled question. */
  answer: AnswerOption | null;
  topicName: string | null;
}

function createKeyTable(grid: Grid): Table {
  const labels = getHeaderCells(grid);
  const table = createTable(
    grid,
    labels,
    labels.map((label) => findField(label) ?? null),
  );
  // A second answer column would be another booklet's, whose question order is unknown.
  const invalidField = REQUIRED_FIELDS.find((field) => table.columnsByField[field]?.length !== 1);
  if (invalidField)
    throw new ApiError('not_an_answer_key', `header must have exactly one ${invalidField} column`);
  if (table.rows.length === 0 || table.rows.length > MAX_KEY_ROW_COUNT) {
    throw new ApiError(
      'not_an_answer_key',
      `file must have 1 to ${MAX_KEY_ROW_COUNT} rows, received ${table.rows.length}`,
    );
  }
  return table;
}

function parseQuestionNumber(cell: Cell): number {
  const number = parseInteger(cell);
  if (number < 1 || number > MAX_QUESTION_NUMBER) throw new InvalidRowError('invalid_value', { ...cell });
  return number;
}

function parseAnswer(cell: Cell, examType: ExamType): AnswerOption | null {
  const text = foldLabel(cell.value);
  if (CANCELLED_ANSWERS.includes(text)) return null;
  const answer = listAnswerOptions(examType).find((option) => option.toLowerCase() === text);
  if (!answer) throw new InvalidRowError('invalid_value', { ...cell });
  return answer;
}

export function readKeyRows(grid: Grid, exam: StoredExam): Promise<RecordSet<KeyRow>> {
  const table = createKeyTable(grid);
  const findSubjectId = createLabelLookup(listSubjectLabels(exam.type));
  let subjectCell: Cell | undefined;

  return readRecords(table, (row) => {
    function getCell(field: string, fallback?: Cell): Cell {
      const cell = findCell(table, row, field) ?? fallback;
      if (cell) return cell;
      throw new InvalidRowError('missing_value', {
        column: table.columnsByField[field]?.[0]?.label ?? field,
      });
    }
    // A subject cell that is merged over its questions has a value in the first row only.
    subjectCell = getCell('subject', subjectCell);
    const section = findBySubject(exam.sections, findSubjectId(subjectCell.value) ?? '');
    if (!section) throw new InvalidRowError('unknown_section', { ...subjectCell });
    const bookletBCell = findCell(table, row, 'bookletBNumber');
    const topicName = (findCell(table, row, 'topic') ?? findCell(table, row, 'objective'))?.value ?? '';
    return {
      subjectId: section.subjectId,
      subjectLabel: foldLabel(subjectCell.value),
      number: parseQuestionNumber(getCell('number')),
      bookletBNumber: bookletBCell ? parseQuestionNumber(bookletBCell) : null,
      answer: parseAnswer(getCell('answer'), exam.type),
      topicName: foldLabel(topicName) ? topicName.trim() : null,
    };
  });
}
