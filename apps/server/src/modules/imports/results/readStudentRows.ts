import { sumBy } from 'es-toolkit';
import type { PublisherScore } from '@netrota/core/api/results';
import {
  createMeasureField,
  listScoreTypes,
  SCORE_MEASURES,
  type PlainField,
} from '@netrota/core/domain/importFields';
import { completeSectionCounts, type ExamSection } from '@netrota/core/domain/resultValidation';
import type { SubjectCounts } from '@netrota/core/domain/takenSections';
import type { StoredExam } from '../../exams/queries';
import type { GridRow } from '../grid/grid';
import { readRecords, type RecordSet } from '../rows/convertRecords';
import { parseDecimal, parseInteger } from '../rows/numbers';
import { findCell, listCells, type Table } from '../rows/table';
import type { ResultRecord } from './resultRecord';

function readSection(table: Table, row: GridRow, section: ExamSection): SubjectCounts | null {
  const readCount = (measure: PlainField): number | null => {
    const cells = listCells(table, row, createMeasureField(section.subjectId, measure));
    return cells.length > 0 ? sumBy(cells, parseInteger) : null;
  };
  return completeSectionCounts(section, {
    correct: readCount('correct'),
    wrong: readCount('wrong'),
    blank: readCount('blank'),
  });
}

function readScore(
  table: Table,
  row: GridRow,
  scoreType: PublisherScore['scoreType'],
): PublisherScore | null {
  const readValue = (measure: PlainField, parseCell = parseInteger): number | null => {
    const cell = findCell(table, row, createMeasureField(scoreType, measure));
    // Publishers write 0 for a score or rank that they did not calculate.
    return (cell && parseCell(cell)) || null;
  };
  const score = {
    scoreType,
    score: readValue('score', parseDecimal),
    classRank: readValue('classRank'),
    institutionRank: readValue('institutionRank'),
    districtRank: readValue('districtRank'),
    provinceRank: readValue('provinceRank'),
    generalRank: readValue('generalRank'),
  };
  return SCORE_MEASURES.some((measure) => score[measure] !== null) ? score : null;
}

/** Reads the layouts with one row per student: a single header row, and a publisher's net list. */
export function readStudentRows(table: Table, exam: StoredExam): Promise<RecordSet<ResultRecord>> {
  const scoreTypes = listScoreTypes(exam.type).filter((scoreType) =>
    SCORE_MEASURES.some((measure) => table.columnsByField[createMeasureField(scoreType, measure)]),
  );
  return readRecords(table, (row) => ({
    subjects: exam.sections.flatMap((section) => readSection(table, row, section) ?? []),
    topics: [],
    scores:
      scoreTypes.length > 0
        ? scoreTypes.flatMap((scoreType) => readScore(table, row, scoreType) ?? [])
        : undefined,
  }));
}
