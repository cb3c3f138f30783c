import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDefaultSections } from '@netrota/core/domain/resultValidation';
import { countQuestions } from '@netrota/core/domain/net';
import { FORM_7108 } from '@netrota/core/domain/opticalLayout';
import { createSheetFormat } from '../../src/modules/answerKeys/optical/createSheetFormat';
import { readOpticalLines } from '../../src/modules/answerKeys/optical/opticalLines';
import { readSheets } from '../../src/modules/answerKeys/optical/readSheets';
import { createKeySection, formatLine } from '../support/answerKeyFactories';

const PROPERTY_OPTIONS = { seed: 7108, numRuns: 300 };
const NUMBERS = Array.from({ length: 20 }, (_, index) => index + 1);
const ONE_PER_QUESTION = { minLength: NUMBERS.length, maxLength: NUMBERS.length };

const questionArbitrary = fc.record({
  options: fc.shuffledSubarray(['A', 'B', 'C', 'D'], { minLength: 2, maxLength: 2 }),
  response: fc.constantFrom('correct', 'wrong', 'double', 'blank'),
});

test('recovers the counts of any sheet, for any offset, booklet order and line ending', async () => {
  const sheetArbitrary = fc.record({
    questions: fc.array(questionArbitrary, ONE_PER_QUESTION),
    bookletBNumbers: fc.shuffledSubarray(NUMBERS, ONE_PER_QUESTION),
    booklet: fc.constantFrom('A', 'B'),
    offset: fc.integer({ min: 51, max: 300 }),
    name: fc.string({ unit: fc.constantFrom(...'AİıŞĞÜÖÇ '), maxLength: 20 }),
    lineEnding: fc.constantFrom('', '\n', '\r\n', '     \r'),
  });
  const property = fc.asyncProperty(
    sheetArbitrary,
    async ({ questions, bookletBNumbers, booklet, offset, name, lineEnding }) => {
      const marks = [];
      for (const [index, { options, response }] of questions.entries()) {
        const position = booklet === 'A' ? index : bookletBNumbers[index] - 1;
        marks[position] = { correct: options[0], wrong: options[1], double: '*', blank: ' ' }[response];
      }
      const section = createKeySection(
        'lgs_math',
        questions.map(({ options }) => options[0]).join(''),
        Object.fromEntries(bookletBNumbers.map((bookletBNumber, index) => [index + 1, { bookletBNumber }])),
      );
      const format = createSheetFormat(
        { ...FORM_7108.fields, sections: [{ subjectId: 'lgs_math', offset }] },
        { type: 'LGS', sections: createDefaultSections('LGS') },
        [section],
      );
      const content =
        formatLine({ 10: '00042', 15: name, 50: booklet, [offset]: marks.join('') }).trimEnd() + lineEnding;

      const { records } = await readSheets(readOpticalLines(Buffer.from(content)), format);

      const countResponses = (...responses: string[]) =>
        questions.filter(({ response }) => responses.includes(response)).length;
      expect(records).toMatchObject([
        {
          identity: { studentNumber: '42' },
          subjects: [
            {
              correct: countResponses('correct'),
              wrong: countResponses('wrong', 'double'),
              blank: countResponses('blank'),
            },
          ],
        },
      ]);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('either scores every question of a corrupted line or lists it, and keeps the other lines', async () => {
  const sections = createDefaultSections('LGS');
  const key = sections.map(({ subjectId, questionCount }) =>
    createKeySection(subjectId, 'A'.repeat(questionCount)),
  );
  const format = createSheetFormat(FORM_7108.fields, { type: 'LGS', sections }, key);
  const validLine = formatLine({ 10: '00042', 50: 'A', 51: 'ABCD', 151: 'ABCD' });
  const noiseArbitrary = fc.string({
    unit: fc.oneof(fc.constantFrom(...'ABCD* '), fc.string({ unit: 'grapheme', maxLength: 1 })),
  });
  const property = fc.asyncProperty(
    fc.integer({ min: 0, max: 170 }),
    noiseArbitrary,
    async (offset, noise) => {
      const corruptedLine = validLine.slice(0, offset) + noise + validLine.slice(offset + noise.length);
      const lines = readOpticalLines(Buffer.from([validLine, corruptedLine, validLine].join('\n')));

      const { records, errors } = await readSheets(lines, format);

      const questionCounts = records.map(({ subjects }) => subjects.map(countQuestions));
      expect(questionCounts).toEqual(Array(errors.length === 0 ? 3 : 2).fill([20, 10, 10, 10, 20, 20]));
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
