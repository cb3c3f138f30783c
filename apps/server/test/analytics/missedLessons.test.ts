import { expect, test } from 'vitest';
import { createTestSchool, listItems } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** A school whose lesson of today covered exponents. */
async function createSchoolWithTopic() {
  const school = await createTestSchool(server);
  await school.teacher.put(`${school.getLessonPath()}/covered-topic`, {
    text: '',
    topicIds: ['lgs_math_exponents'],
  });
  return { ...school, path: `/students/${school.student.id}/missed-lessons` };
}

test.each(['absent', 'excused'])('lists the topic of a lesson with an approved %s mark', async (mark) => {
  const { student, path, createApprovedMark, admin } = await createSchoolWithTopic();
  const { id, version } = await createApprovedMark('late');
  await admin.post(`/attendance-batches/${id}/corrections`, {
    version,
    entries: [{ studentId: student.id, mark }],
  });
  expect(await listItems(student, path)).toEqual([{ topicId: 'lgs_math_exponents', date: '2027-01-08' }]);
});

test('leaves out a late mark', async () => {
  const { student, path, createApprovedMark } = await createSchoolWithTopic();
  await createApprovedMark('late');
  expect(await listItems(student, path)).toEqual([]);
});

test('leaves out an unapproved absence for a teacher too', async () => {
  const { teacher, path, submitMark } = await createSchoolWithTopic();
  await submitMark('absent');
  expect(await listItems(teacher, path)).toEqual([]);
});

test('refuses a classmate', async () => {
  const { classmate, path } = await createSchoolWithTopic();
  expect((await classmate.get(path)).status).toBe(403);
});
