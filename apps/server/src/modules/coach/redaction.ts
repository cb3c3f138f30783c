import { findPhoneNumbersInText } from 'libphonenumber-js';
import { foldText } from '@netrota/core/domain/text';

const EMAIL_PATTERN = /[^\s@]+@[^\s@]+\.\p{L}+/gu;
const SEPARATOR = '[^\\p{L}\\p{N}]*';

interface TextRange {
  startsAt: number;
  endsAt: number;
}

/** `ranges` must be in ascending order and must not overlap. */
function replaceRanges(text: string, ranges: TextRange[], replacement: string): string {
  return ranges.reduceRight(
    (result, { startsAt, endsAt }) => result.slice(0, startsAt) + replacement + result.slice(endsAt),
    text,
  );
}

/** Folds case and diacritics without changing any character's index. */
function foldLetters(text: string): string {
  return text.replace(/\p{L}/gu, (letter) => {
    const foldedLetter = foldText(letter);
    return foldedLetter.length === letter.length ? foldedLetter : letter;
  });
}

/** Matches any of the given names before the surname. A single name can be an ordinary word: Deniz, Kaya. */
function createNamePattern(fullName: string): RegExp {
  const givenNames = foldText(fullName).split(' ');
  const surname = givenNames.pop();
  // A full name can take a Turkish suffix, so only a name of one word must end at a word boundary.
  const pattern =
    givenNames.length > 0
      ? `(?:(?:${[...new Set(givenNames)].join('|')})${SEPARATOR}){1,3}${surname}`
      : `${surname}(?!\\p{L})`;
  return new RegExp(`(?<!\\p{L})(?=\\p{L})${pattern}`, 'gu');
}

function redactName(text: string, fullName: string): string {
  const matches = [...foldLetters(text).matchAll(createNamePattern(fullName))];
  const ranges = matches.map((match) => ({ startsAt: match.index, endsAt: match.index + match[0].length }));
  return replaceRanges(text, ranges, '[name]');
}

function redactPhoneNumbers(text: string): string {
  // The library would read the number after a comma or semicolon as an extension of the one before it.
  return replaceRanges(text, findPhoneNumbersInText(text.replace(/[,;]/g, '\n'), 'TR'), '[phone]');
}

/** Replaces e-mail addresses, phone numbers and `fullNames`, in any case and with or without diacritics. */
export function redactPersonalData(text: string, fullNames: string[]): string {
  const withoutEmails = text.normalize('NFC').replace(EMAIL_PATTERN, '[email]');
  return fullNames.reduce(redactName, redactPhoneNumbers(withoutEmails));
}
