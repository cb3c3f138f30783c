import { openAsBlob } from 'node:fs';
import type { ServerProcess } from './serverProcess';

export const PASSWORD = 'release-test-password';
export const ADMIN = { fullName: 'Selin Aydın', email: 'selin@example.com' };
/** The first row of the sample file. */
export const STUDENT = { fullName: 'Deniz İnce', studentNumber: '164' };
export const STUDENT_EMAIL = 'deniz@example.com';

const SAMPLE_FILE = new URL('../../dev/samples/lgs-template.csv', import.meta.url);

async function activateAccount(server: ServerProcess, email: string, inviteCode: string): Promise<string> {
  const { data } = await server
    .createClient()
    .post('/auth/activate', { email, inviteCode, password: PASSWORD });
  return data.accessToken;
}

/** Activates the admin, adds and activates a student, then imports and publishes the sample results. */
export async function publishSampleExam(server: ServerProcess, adminInviteCode: string) {
  const admin = server.createClient(await activateAccount(server, ADMIN.email, adminInviteCode));
  const { data: schoolClass } = await admin.post('/classes', { name: '8-A', gradeLevel: 8, teacherIds: [] });
  const { data: student } = await admin.post('/users', {
    ...STUDENT,
    role: 'student',
    examTrack: 'LGS',
    classId: schoolClass.id,
  });
  const { data: exam } = await admin.post('/exams', {
    title: 'LGS 1',
    type: 'LGS',
    publisher: 'Kurum',
    date: '2025-01-04',
  });

  const form = new FormData();
  form.append('file', await openAsBlob(SAMPLE_FILE), 'lgs-template.csv');
  await admin.post(`/exams/${exam.id}/result-imports`, form);
  await admin.patch(`/exams/${exam.id}`, { published: true });

  return {
    examId: exam.id,
    studentId: student.id,
    studentToken: await activateAccount(server, STUDENT_EMAIL, student.inviteCode),
  };
}
