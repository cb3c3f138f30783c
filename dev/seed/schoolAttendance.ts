import type { AttendanceMark, BatchStatus } from '@netrota/core/domain/attendance';
import { insertRows } from '../../apps/server/src/db/insertRows';
import { attendanceBatches, attendanceEntries } from '../../apps/server/src/db/schema/attendance';
import type { UserRow } from '../../apps/server/src/modules/users/insertUsers';
import type { SeededLesson } from './schoolLessons';
import type { SeedContext } from './seedContext';

const REJECTION_REASON = 'Derse geç gelen iki öğrenci var; lütfen listeyi kontrol edin.';
const WEAK_TOPIC_ID = 'lgs_math_data_analysis';
const ABSENTEE_INDEXES_BY_CLASS_NAME: Record<string, number> = { '8-A': 13, '12-A': 15 };
const RECENT_DAY_COUNT = 12;
const ABSENTEE_ABSENCE_RATE = 0.25;
const ABSENCE_RATE = 0.008;
const LATENESS_RATE = 0.015;

/** The teacher login has one rejected batch and one lesson without attendance. */
function getBatchStatus(
  { logins }: SeedContext,
  { daysAgo, hour, teacherId, seededClass }: SeededLesson,
): BatchStatus | null {
  if (teacherId === logins.teacher.id && daysAgo === 1 && seededClass.name === '8-B') return 'rejected';
  if (teacherId === logins.teacher.id && daysAgo === 2 && seededClass.name === '12-A') return null;
  return daysAgo === 0 || (daysAgo === 1 && hour >= 5) ? 'submitted' : 'approved';
}

function getLoginStudentMark({ daysAgo, hour, topic }: SeededLesson): AttendanceMark {
  if (topic.id === WEAK_TOPIC_ID && [3, 5].includes(daysAgo)) return 'absent';
  if (daysAgo === 16 && hour === 4) return 'absent';
  if (daysAgo === 12 && hour <= 2) return 'excused';
  return daysAgo === 8 && hour === 1 ? 'late' : 'present';
}

function generateMark(
  { logins, generateRandom }: SeedContext,
  lesson: SeededLesson,
  student: UserRow,
): AttendanceMark {
  if ([logins.student.id, logins.yksStudent.id].includes(student.id)) return getLoginStudentMark(lesson);
  const { daysAgo, hour, seededClass } = lesson;
  const studentIndex = seededClass.students.indexOf(student);
  // Most pending batches name somebody.
  if (daysAgo <= 1 && hour % 2 === 1 && studentIndex === hour + daysAgo) return 'absent';

  const isAbsentee =
    daysAgo <= RECENT_DAY_COUNT && studentIndex === ABSENTEE_INDEXES_BY_CLASS_NAME[seededClass.name];
  if (generateRandom() < (isAbsentee ? ABSENTEE_ABSENCE_RATE : ABSENCE_RATE)) return 'absent';
  return generateRandom() < LATENESS_RATE ? 'late' : 'present';
}

export async function seedAttendance(context: SeedContext, lessons: SeededLesson[]): Promise<void> {
  const batches = [];
  const entries = [];
  for (const lesson of lessons) {
    const status = getBatchStatus(context, lesson);
    if (!status) continue;
    const key = { institutionId: lesson.institutionId, lessonId: lesson.id };
    const rejectionReason = status === 'rejected' ? REJECTION_REASON : null;
    batches.push({ ...key, teacherId: lesson.teacherId, status, rejectionReason });
    for (const student of lesson.seededClass.students) {
      entries.push({ ...key, studentId: student.id, mark: generateMark(context, lesson, student) });
    }
  }
  await insertRows(context.db, attendanceBatches, batches);
  await insertRows(context.db, attendanceEntries, entries);
}
