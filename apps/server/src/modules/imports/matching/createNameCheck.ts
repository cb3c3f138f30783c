import { intersection } from 'es-toolkit';
import { InvalidRowError } from '../rows/rowErrors';
import { splitName } from './names';

interface NamedStudent {
  fullName: string;
}

/**
 * Returns an assertion for a row that was matched by number or e-mail. It catches a mistyped number: the
 * row's name must share a word with the student's, and must not share more with another of `students`.
 */
export function createNameCheck(students: NamedStudent[]): (fullName: string, student: NamedStudent) => void {
  const namesByWord = new Map<string, string[][]>();
  for (const words of students.map(({ fullName }) => splitName(fullName))) {
    for (const word of words) {
      const names = namesByWord.get(word) ?? [];
      names.push(words);
      namesByWord.set(word, names);
    }
  }

  return (fullName, student) => {
    const words = splitName(fullName);
    const sharedCount = intersection(words, splitName(student.fullName)).length;
    if (sharedCount === words.length) return;
    const sharesMoreWords = (otherWords: string[]): boolean =>
      intersection(words, otherWords).length > sharedCount;
    if (sharedCount === 0 || words.some((word) => namesByWord.get(word)?.some(sharesMoreWords))) {
      throw new InvalidRowError('name_mismatch', { fullName: student.fullName });
    }
  };
}
