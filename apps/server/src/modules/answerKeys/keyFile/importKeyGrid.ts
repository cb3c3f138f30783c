import { differenceBy, memoize, uniqBy } from 'es-toolkit';
import type { KeyImportOptions, KeyImportOutcome, UnknownTopic } from '@netrota/core/api/answerKeys';
import { findKeyProblem, selectUsableSections } from '@netrota/core/domain/answerKeyValidation';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { ApiError } from '../../../http/ApiError';
import { lockExam } from '../../exams/queries';
import { foldLabel } from '../../imports/columns/labels';
import type { ImportOptions } from '../../imports/columns/mapTable';
import type { Grid } from '../../imports/grid/grid';
import { createTopicLookup } from '../../imports/results/createTopicFinder';
import { listOwnTopics } from '../../topics/queries';
import { saveKey } from '../saveKey';
import { getStoredKey } from '../storedKey';
import { arrangeKeyRows } from './arrangeKeyRows';
import { createKeySection, type ResolvedRow } from './createKeySection';
import { readKeyRows, type KeyRow } from './readKeyRows';
import { suggestTopics } from './suggestTopics';
import { listTopicNames, storeTopicChoice } from './topicAliases';

async function resolveTopicNames(
  transaction: UserTransaction,
  keyRows: KeyRow[],
): Promise<{ rows: ResolvedRow[]; unknownTopics: UnknownTopic[] }> {
  const topicNames = await listTopicNames(transaction);
  const ownTopics = await listOwnTopics(transaction.db, transaction.user.institutionId);
  const getLookup = memoize((subjectId: string) => createTopicLookup(subjectId, topicNames));
  const rows = keyRows.map((row) => {
    const findTopicId = getLookup(row.subjectId);
    return { ...row, topicId: row.topicName ? (findTopicId(row.topicName) ?? null) : null };
  });
  const labels = rows.flatMap(({ subjectId, topicName, topicId }) =>
    topicName && !topicId ? { subjectId, name: topicName } : [],
  );
  const unknownTopics = uniqBy(labels, ({ subjectId, name }) => `${subjectId} ${foldLabel(name)}`).map(
    (label) => ({
      ...label,
      suggestedTopicIds: suggestTopics(label, ownTopics),
    }),
  );
  return { rows, unknownTopics };
}

/** Replaces the sections that the file states completely, and keeps the other stored ones. */
export async function importKeyGrid(
  transaction: UserTransaction,
  examId: string,
  grid: Grid,
  { topicChoices = [], dryRun }: ImportOptions<KeyImportOptions>,
): Promise<KeyImportOutcome> {
  const exam = await lockExam(transaction.db, examId);
  const storedKey = await getStoredKey(transaction.db, examId);
  const { records, errors } = await readKeyRows(grid, exam);
  if (!dryRun) for (const choice of topicChoices) await storeTopicChoice(transaction, choice);
  const resolved = await resolveTopicNames(transaction, arrangeKeyRows(records));

  const fileSections = exam.sections
    .map((examSection) => createKeySection(examSection, resolved.rows, storedKey))
    .filter(({ questions }) => questions.length > 0);
  const problems = fileSections.flatMap((section) => findKeyProblem(section, exam.sections, storedKey) ?? []);
  const sections = differenceBy(fileSections, problems, (row) => row.subjectId);
  const unknownTopics = differenceBy(resolved.unknownTopics, problems, (row) => row.subjectId);
  if (!dryRun && sections.length === 0) {
    throw new ApiError('invalid_answer_key', 'file has no complete section', { problems, errors });
  }
  if (!dryRun && unknownTopics.length > 0) {
    throw new ApiError(
      'unresolved_topics',
      `options.topicChoices must resolve ${unknownTopics.length} names`,
      { unknownTopics },
    );
  }

  const keptSections = differenceBy(
    selectUsableSections(storedKey, exam.sections),
    sections,
    (row) => row.subjectId,
  );
  const rescoring = await saveKey(transaction, exam, [...sections, ...keptSections], { dryRun });
  return { ...rescoring, sections, problems, errors, unknownTopics };
}
