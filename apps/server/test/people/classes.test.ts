import { expect, test } from 'vitest';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test("shows a teacher the class's students and teachers", async () => {
  const { createClass, createStudent, createTeacher, createParent } = await createTestInstitution(server);
  const class8A = await createClass();
  await createParent([await createStudent({ classId: class8A.id })]);
  const teacher = await createTeacher([class8A]);

  const response = await teacher.get(`/classes/${class8A.id}`);

  expect(response.body).toMatchObject({
    studentCount: 1,
    teacherIds: [teacher.id],
    students: [{ fullName: 'Elif Yılmaz' }],
    teachers: [{ fullName: 'Murat Erdem' }],
  });
});
