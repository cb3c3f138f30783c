import { eq } from 'drizzle-orm';
import type { UserFields } from '@netrota/core/api/people';
import type { ExamTrack } from '@netrota/core/domain/curriculum';
import { normalizeStudentNumber, type UserRole } from '@netrota/core/domain/users';
import type { Database } from '../../db/pools';
import { classes } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';
import { normalizePhone } from './phone';

type UserInput = Partial<UserFields> & Pick<UserFields, 'fullName'>;

function parsePhone(phone: string): string {
  const normalizedPhone = normalizePhone(phone);
  if (!normalizedPhone)
    throw new ApiError('invalid_phone', 'phone must be a Turkish or an international number');
  return normalizedPhone;
}

async function getClassTrack(db: Database, classId: string): Promise<ExamTrack> {
  const [row] = await db
    .select({ examTrack: classes.examTrack })
    .from(classes)
    .where(eq(classes.id, classId));
  if (!row) throw new ApiError('unknown_class', `classId ${classId} is not a class of the institution`);
  return row.examTrack;
}

/** Returns the fields that apply to `role`, in their stored form. */
export async function normalizeUserFields(
  db: Database,
  role: UserRole,
  input: UserInput,
): Promise<UserInput> {
  const { fullName, email, locale, phone, classId, studentNumber } = input;
  const commonFields = { fullName, email, locale, phone: phone ? parsePhone(phone) : null };
  if (role === 'teacher') return { ...commonFields, isGuidance: input.isGuidance };
  if (role !== 'student') return commonFields;

  const classTrack = classId ? await getClassTrack(db, classId) : null;
  const examTrack = input.examTrack ?? classTrack;
  return {
    ...commonFields,
    classId,
    examTrack,
    studentNumber: normalizeStudentNumber(studentNumber ?? ''),
    studyField: examTrack === 'YKS' ? input.studyField : null,
  };
}
