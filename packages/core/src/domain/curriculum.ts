import { z } from 'zod';
import curriculumJson from './curriculum.json' with { type: 'json' };

export const EXAM_TYPES = ['LGS', 'TYT', 'AYT'] as const;
export const EXAM_TRACKS = ['LGS', 'YKS'] as const;
export const STUDY_FIELDS = ['SAY', 'EA', 'SOZ'] as const;

export type ExamType = (typeof EXAM_TYPES)[number];
export type ExamTrack = (typeof EXAM_TRACKS)[number];
export type StudyField = (typeof STUDY_FIELDS)[number];

export const LOCALES = ['tr', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export interface Subject {
  id: string;
  examType: ExamType;
  names: Record<Locale, string>;
  questionCount: number;
  /** Labels that publishers use for this subject in column headers. */
  aliases: string[];
  /** The study fields whose AYT score includes this subject; empty for LGS and TYT. */
  studyFields: StudyField[];
}

export interface BuiltInTopic {
  id: string;
  subjectId: string;
  names: Record<Locale, string>;
}

const namedEntrySchema = z.object({ code: z.string(), nameTr: z.string(), nameEn: z.string() });
const subjectEntrySchema = namedEntrySchema.extend({
  questionCount: z.number(),
  aliases: z.array(z.string()),
  studyFields: z.array(z.enum(STUDY_FIELDS)).default([]),
  topics: z.array(namedEntrySchema),
});
const subjectEntries = z
  .array(z.object({ code: z.enum(EXAM_TYPES), subjects: z.array(subjectEntrySchema) }))
  .parse(curriculumJson.examTypes)
  .flatMap(({ code, subjects }) => subjects.map((subject) => ({ ...subject, examType: code })));

/** Every subject, in the order of the exam booklets. */
export const SUBJECTS: Subject[] = subjectEntries.map((entry) => ({
  id: entry.code,
  examType: entry.examType,
  names: { tr: entry.nameTr, en: entry.nameEn },
  questionCount: entry.questionCount,
  aliases: entry.aliases,
  studyFields: entry.studyFields,
}));

export const BUILT_IN_TOPICS: BuiltInTopic[] = subjectEntries.flatMap((subject) =>
  subject.topics.map((topic) => ({
    id: topic.code,
    subjectId: subject.code,
    names: { tr: topic.nameTr, en: topic.nameEn },
  })),
);

const subjectsById = new Map(SUBJECTS.map((subject) => [subject.id, subject]));
const builtInTopicsById = new Map(BUILT_IN_TOPICS.map((topic) => [topic.id, topic]));

export function isSubjectId(value: string): boolean {
  return subjectsById.has(value);
}

export function getSubject(subjectId: string): Subject {
  const subject = subjectsById.get(subjectId);
  if (!subject) throw new RangeError(`subjectId must be a curriculum code, received "${subjectId}"`);
  return subject;
}

export function listSubjects(examType: ExamType): Subject[] {
  return SUBJECTS.filter((subject) => subject.examType === examType);
}

export function listExamTypes(examTrack: ExamTrack): ExamType[] {
  return EXAM_TYPES.filter((examType) => getExamTrack(examType) === examTrack);
}

export function getExamTrack(examType: ExamType): ExamTrack {
  return examType === 'LGS' ? 'LGS' : 'YKS';
}

export function getSubjectName(subjectId: string, locale: Locale): string {
  return getSubject(subjectId).names[locale];
}

export interface TopicReference {
  topicId: string;
  topicName: string;
}

/** Translates a built-in topic. An institution's own topic has only its stored `topicName`. */
export function getTopicName({ topicId, topicName }: TopicReference, locale: Locale): string {
  return builtInTopicsById.get(topicId)?.names[locale] ?? topicName;
}

/** Returns a copy of `rows` in booklet order. */
export function sortBySubject<Row extends { subjectId: string }>(rows: readonly Row[]): Row[] {
  const getIndex = (row: Row): number => SUBJECTS.indexOf(getSubject(row.subjectId));
  return [...rows].sort((left, right) => getIndex(left) - getIndex(right));
}
