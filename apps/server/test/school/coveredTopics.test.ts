import { expect, test } from 'vitest';
import { createTestSchool, LAST_FRIDAY, listItems } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const COVERED_TOPIC = { text: 'Daire grafiği', topicIds: ['lgs_math_data_analysis'] };

test('a parent sees the text and the curriculum topics', async () => {
  const { teacher, parent, student, getLessonPath } = await createTestSchool(server);
  await teacher.put(`${getLessonPath()}/covered-topic`, COVERED_TOPIC);
  expect(await listItems(parent, `/students/${student.id}/covered-topics`)).toMatchObject([
    { hour: 3, text: 'Daire grafiği', topics: [{ topicName: 'Veri Analizi' }] },
  ]);
});

test('empty values remove the covered topic', async () => {
  const { teacher, student, getLessonPath } = await createTestSchool(server);
  await teacher.put(`${getLessonPath()}/covered-topic`, COVERED_TOPIC);
  await teacher.put(`${getLessonPath()}/covered-topic`, { text: '', topicIds: [] });
  expect(await listItems(student, `/students/${student.id}/covered-topics`)).toEqual([]);
});

test("another subject's topic is refused", async () => {
  const { teacher, createSlot, getLessonPath } = await createTestSchool(server);
  const lesson = { slotId: await createSlot({ weekday: 1, subjectId: 'lgs_science' }), date: '2027-01-04' };
  expect((await teacher.put(`${getLessonPath(lesson)}/covered-topic`, COVERED_TOPIC)).body.code).toBe(
    'unknown_topic',
  );
});

test("a student who changed class keeps only the old class's earlier topics", async () => {
  const { teacher, student, createClass, moveStudent, getLessonPath } = await createTestSchool(server);
  await moveStudent((await createClass({ name: '8-B' })).id);
  await teacher.put(`${getLessonPath({ date: LAST_FRIDAY })}/covered-topic`, COVERED_TOPIC);
  await teacher.put(`${getLessonPath()}/covered-topic`, COVERED_TOPIC);
  expect(await listItems(student, `/students/${student.id}/covered-topics`)).toMatchObject([
    { date: LAST_FRIDAY },
  ]);
});
