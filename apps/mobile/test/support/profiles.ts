import type { Profile } from '@netrota/core/api/auth';

/** A valid UUID that ends in `index`. */
export function createId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

const ADULT = {
  institutionId: createId(900),
  institutionName: 'Çınar Kurs Merkezi',
  isGuidance: false,
  email: 'user@example.com',
  phone: null,
  locale: 'en' as const,
  notificationsEnabled: true,
  classId: null,
  className: null,
  examTrack: null,
  studyField: null,
  childIds: [],
  children: [],
};

export const STUDENT: Profile = {
  ...ADULT,
  id: createId(901),
  role: 'student',
  fullName: 'Elif Yılmaz',
  classId: createId(910),
  className: '8-A',
  examTrack: 'LGS',
};
export const SIBLING: Profile = { ...STUDENT, id: createId(902), fullName: 'Mert Yılmaz' };
export const PARENT: Profile = {
  ...ADULT,
  id: createId(903),
  role: 'parent',
  fullName: 'Nur Yılmaz',
  childIds: [STUDENT.id, SIBLING.id],
  children: [STUDENT, SIBLING],
};
export const TEACHER: Profile = { ...ADULT, id: createId(904), role: 'teacher', fullName: 'Murat Erdem' };
export const ADMIN: Profile = { ...ADULT, id: createId(905), role: 'admin', fullName: 'Hülya Çetin' };
