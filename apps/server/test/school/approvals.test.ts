import { describe, expect, test } from 'vitest';
import { createTestSchool, FOURTH_HOUR, LAST_FRIDAY, listItems, TODAY } from '../support/schoolFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('acceptance check 5: attendance approval', () => {
  test('the parent sees no absence before approval', async () => {
    const { submitMark, listAbsences } = await createTestSchool(server);
    await submitMark('absent');
    expect(await listAbsences()).toEqual([]);
  });

  test('the parent gets no notification before approval', async () => {
    const { parent, submitMark } = await createTestSchool(server);
    await submitMark('absent');
    expect(await listItems(parent, '/notifications')).toEqual([]);
  });

  test('the absence appears after approval', async () => {
    const { createApprovedMark, listAbsences } = await createTestSchool(server);
    await createApprovedMark('absent');
    expect(await listAbsences()).toMatchObject([
      { date: TODAY, hour: 3, subjectId: 'lgs_math', mark: 'absent' },
    ]);
  });

  test('a notification reaches Parent Home after approval', async () => {
    const { parent, student, createApprovedMark } = await createTestSchool(server);
    await createApprovedMark('absent');
    const { body } = await parent.get(`/students/${student.id}/home`);
    expect(body.notifications.recent).toMatchObject([
      { kind: 'absence', title: 'Elif 3. derse katılmadı', body: '8 Ocak · 3. ders Matematik (yok)' },
    ]);
  });
});

describe('acceptance check 6: an absence approved with messaging switched off', () => {
  async function approveAbsence() {
    const school = await createTestSchool(server, { messagingAllowed: false, whatsappAllowed: true });
    await school.createApprovedMark('absent');
    await server.runDueJobs();
    return school;
  }

  test('sends no push or WhatsApp message', async () => {
    await approveAbsence();
    expect(server.outbox.messages).toEqual([]);
  });

  test('creates the in-app notification', async () => {
    const { parent } = await approveAbsence();
    expect(await listItems(parent, '/notifications')).toMatchObject([{ kind: 'absence' }]);
  });
});

describe('approving', () => {
  test('with messaging switched on, an absence goes out by push and WhatsApp', async () => {
    const { createApprovedMark } = await createTestSchool(server, {
      messagingAllowed: true,
      whatsappAllowed: true,
    });
    await createApprovedMark('absent');
    await server.runDueJobs();
    expect(server.outbox.messages.map((message) => message.channel).sort()).toEqual(['push', 'whatsapp']);
  });

  test('with approval switched off, a submission reaches the parent at once', async () => {
    const { parent, submitMark } = await createTestSchool(server, { attendanceApprovalRequired: false });
    expect((await submitMark('absent')).body.status).toBe('approved');
    expect(await listItems(parent, '/notifications')).toMatchObject([{ kind: 'absence' }]);
  });

  test("a present student's parent is not notified", async () => {
    const { parent, createApprovedMark } = await createTestSchool(server);
    await createApprovedMark('present');
    expect(await listItems(parent, '/notifications')).toEqual([]);
  });

  test('a stale version is refused', async () => {
    const { submitMark, approveBatch } = await createTestSchool(server);
    const { body: staleBatch } = await submitMark('absent');
    await submitMark('late');
    expect(await approveBatch(staleBatch)).toMatchObject({ status: 409, body: { code: 'batch_changed' } });
  });

  test('concurrent approvals give one notification', async () => {
    const { parent, submitMark, approveBatch } = await createTestSchool(server);
    const { body: batch } = await submitMark('absent');
    await Promise.all([approveBatch(batch), approveBatch(batch), approveBatch(batch)]);
    expect(await listItems(parent, '/notifications')).toHaveLength(1);
  });

  test('batches approved together give one notification per child and day', async () => {
    const { admin, parent, createSlot, submitMark } = await createTestSchool(server);
    const lessons = [{}, { slotId: await createSlot(FOURTH_HOUR) }, { date: LAST_FRIDAY }];
    const submissions = await Promise.all(lessons.map((lesson) => submitMark('absent', lesson)));
    await admin.post('/attendance-approvals', { batches: submissions.map(({ body }) => body) });
    const titles = (await listItems(parent, '/notifications')).map(({ title }) => title);
    expect(titles.sort()).toEqual(['Elif 2 ders saatine katılmadı', 'Elif 3. derse katılmadı']);
  });

  test('one stale batch stops the whole approval', async () => {
    const { admin, submitMark, listAbsences } = await createTestSchool(server);
    const batches = [
      (await submitMark('absent', { date: LAST_FRIDAY })).body,
      (await submitMark('absent')).body,
    ];
    await submitMark('late');
    expect((await admin.post('/attendance-approvals', { batches })).status).toBe(409);
    expect(await listAbsences()).toEqual([]);
  });

  test("another institution's admin cannot approve", async () => {
    const { submitMark } = await createTestSchool(server);
    const otherSchool = await createTestSchool(server);
    expect((await otherSchool.approveBatch((await submitMark('absent')).body)).status).toBe(404);
  });
});

describe('rejecting', () => {
  async function createSchoolWithRejection() {
    const school = await createTestSchool(server);
    const { body: batch } = await school.submitMark('absent');
    await school.admin.post(`/attendance-batches/${batch.id}/reject`, {
      version: 1,
      reason: 'Elif geç geldi',
    });
    return { ...school, batch };
  }

  test('shows the reason on Teacher Home', async () => {
    const { teacher } = await createSchoolWithRejection();
    const { body } = await teacher.get('/teacher/home');
    expect(body.school.rejectedLessons).toMatchObject([{ batch: { rejectionReason: 'Elif geç geldi' } }]);
  });

  test('notifies the teacher', async () => {
    const { teacher, slotId } = await createSchoolWithRejection();
    expect(await listItems(teacher, '/notifications')).toMatchObject([
      { body: '8-A · 8 Ocak · 3. ders', target: { type: 'lesson', slotId, date: TODAY } },
    ]);
  });

  test('the teacher edits and resubmits the batch', async () => {
    const { submitMark, approveBatch, listAbsences } = await createSchoolWithRejection();
    await approveBatch((await submitMark('late')).body);
    expect(await listAbsences()).toMatchObject([{ mark: 'late' }]);
  });

  test('a rejected batch cannot be approved', async () => {
    const { approveBatch, batch } = await createSchoolWithRejection();
    expect((await approveBatch(batch)).status).toBe(409);
  });

  test('needs a reason', async () => {
    const { admin, submitMark } = await createTestSchool(server);
    const { body: batch } = await submitMark('absent');
    expect(
      (await admin.post(`/attendance-batches/${batch.id}/reject`, { version: 1, reason: ' ' })).status,
    ).toBe(400);
  });
});

describe('correcting', () => {
  async function correctAbsence(mark: string) {
    const school = await createTestSchool(server);
    const { id, version } = await school.createApprovedMark('absent');
    const entries = [{ studentId: school.student.id, mark }];
    await school.admin.post(`/attendance-batches/${id}/corrections`, { version, entries });
    return school;
  }

  test('a correction reaches the parent', async () => {
    const { parent } = await correctAbsence('excused');
    expect(await listItems(parent, '/notifications')).toContainEqual(
      expect.objectContaining({
        title: 'Elif için yoklama düzeltildi',
        body: '8 Ocak · 3. ders Matematik (izinli)',
      }),
    );
  });

  test('a correction to present removes the absence', async () => {
    const { listAbsences } = await correctAbsence('present');
    expect(await listAbsences()).toEqual([]);
  });

  test('an unchanged mark notifies nobody again', async () => {
    const { parent } = await correctAbsence('absent');
    expect(await listItems(parent, '/notifications')).toHaveLength(1);
  });
});
