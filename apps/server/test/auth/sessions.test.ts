import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/people';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { createStudent } = await createTestInstitution(server);

function postRefresh(refreshToken: string) {
  return server.anonymous.post('/auth/refresh', { refreshToken });
}

test('accepts a refresh token again when its response was lost', async () => {
  const { refreshToken } = await createStudent();
  await postRefresh(refreshToken);
  const retry = await postRefresh(refreshToken);
  expect((await postRefresh(retry.body.refreshToken)).status).toBe(200);
});

test('refuses a refresh token whose successor was used', async () => {
  const { refreshToken } = await createStudent();
  await postRefresh((await postRefresh(refreshToken)).body.refreshToken);
  expect(await postRefresh(refreshToken)).toMatchObject({
    status: 401,
    body: { code: 'invalid_refresh_token' },
  });
});

test('ends the session when a superseded refresh token is reused', async () => {
  const student = await createStudent();
  await postRefresh((await postRefresh(student.refreshToken)).body.refreshToken);
  await postRefresh(student.refreshToken);
  expect((await student.get('/me')).status).toBe(401);
});

test('refuses a refresh token after 90 idle days', async () => {
  const { refreshToken } = await createStudent();
  server.clock.setCurrentTime('2027-04-09T09:00:00Z');
  expect((await postRefresh(refreshToken)).status).toBe(401);
});

test('refuses the access token after sign-out', async () => {
  const student = await createStudent();
  await server.anonymous.post('/auth/logout', { refreshToken: student.refreshToken });
  expect((await student.get('/me')).status).toBe(401);
});

test("refuses a deactivated user's next request", async () => {
  const student = await createStudent();
  await server.db.update(users).set({ deactivatedAt: new Date() }).where(eq(users.id, student.id));
  expect((await student.get('/me')).status).toBe(401);
});
