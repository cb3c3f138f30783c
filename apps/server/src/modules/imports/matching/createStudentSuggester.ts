import { intersection, sortBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { Identity } from '../rows/identity';
import type { Candidate } from './listCandidates';
import { splitName } from './names';

const MAX_SUGGESTION_COUNT = 3;
const MAX_TYPO_DISTANCE = 3;

/** Returns a function that lists the ids of the students who have the row's number or a similar name. */
export function createStudentSuggester(students: Candidate[]): (identity: Identity) => string[] {
  const entries = students.map((student) => ({ student, words: splitName(student.fullName) }));
  return ({ studentNumber, fullName }) => {
    const rowWords = splitName(fullName ?? '');
    const suggestions = entries.flatMap(({ student, words }) => {
      const editDistance = distance(rowWords.join(''), words.join(''));
      const hasNumber = studentNumber !== null && student.studentNumber === studentNumber;
      const isSimilar = editDistance <= MAX_TYPO_DISTANCE || intersection(rowWords, words).length > 0;
      return hasNumber || isSimilar ? [{ id: student.id, editDistance }] : [];
    });
    return sortBy(suggestions, ['editDistance'])
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ id }) => id);
  };
}
