import { createId, STUDENT, TEACHER } from './profiles';

export const SLOT = {
  id: createId(1),
  classId: STUDENT.classId,
  className: '8-A',
  teacherId: TEACHER.id,
  teacherName: TEACHER.fullName,
  subjectId: 'lgs_math',
  weekday: 5,
  hour: 3,
  start: '10:40',
  end: '11:20',
};

export const ADA = { studentId: createId(11), fullName: 'Ada Kaya', studentNumber: '104', mark: 'present' };
export const BERK = {
  studentId: createId(12),
  fullName: 'Berk Çelik',
  studentNumber: '117',
  mark: 'present',
};

export const BATCH = { id: createId(21), status: 'submitted', version: 2, rejectionReason: null };

export const LESSON = {
  ...SLOT,
  slotId: SLOT.id,
  date: '2027-01-08',
  batch: null,
  isAttendanceMissing: true,
  isApprovalRequired: true,
  roster: [ADA, BERK],
  previousHour: null,
  coveredTopic: { text: '', topicIds: [] },
  homework: [],
};
