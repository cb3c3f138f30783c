import { expect, test } from 'vitest';
import { createTestInstitution } from '../support/peopleFactories';
import { createTestClient } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import { buildTestApp } from './buildTestApp';

const server = await startTestServer();
const { admin } = await createTestInstitution(server);
const { admin: otherAdmin } = await createTestInstitution(server);
const rateLimits = { perAccount: 1, perAddress: 2 };

async function listStatuses(client: ReturnType<typeof createTestClient>, url: string) {
  return [(await client.get(url)).status, (await client.get(url)).status, (await client.get(url)).status];
}

test('limits the requests of an account', async () => {
  const app = await buildTestApp(server.dependencies, { rateLimits });
  expect(await listStatuses(createTestClient(app, admin.accessToken), '/exams')).toEqual([200, 429, 429]);
});

test('answers past the limit with rate_limited and Retry-After', async () => {
  const client = createTestClient(await buildTestApp(server.dependencies, { rateLimits }), admin.accessToken);
  await client.get('/exams');
  expect(await client.get('/exams')).toMatchObject({
    body: { code: 'rate_limited' },
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

test('counts two accounts at one address separately', async () => {
  const app = await buildTestApp(server.dependencies, { rateLimits });
  await listStatuses(createTestClient(app, admin.accessToken), '/exams');
  expect((await createTestClient(app, otherAdmin.accessToken).get('/exams')).status).toBe(200);
});

test('serves an account whose address is past its limit', async () => {
  const app = await buildTestApp(server.dependencies, { rateLimits });
  await listStatuses(createTestClient(app), '/health');
  expect((await createTestClient(app, admin.accessToken).get('/exams')).status).toBe(200);
});

test.each([
  ['a public route', '/health', undefined, [200, 200, 429]],
  ['a missing token', '/exams', undefined, [401, 401, 429]],
  ['an invalid token', '/exams', 'invalid', [401, 401, 429]],
  ['an unknown path', '/unknown', undefined, [404, 404, 429]],
])('counts %s against the address', async (_title, url, accessToken, expectedStatuses) => {
  const app = await buildTestApp(server.dependencies, { rateLimits });
  expect(await listStatuses(createTestClient(app, accessToken), url)).toEqual(expectedStatuses);
});

test('counts the clients of a trusted proxy separately', async () => {
  const app = await buildTestApp(server.dependencies, { rateLimits, trustedProxies: ['127.0.0.1'] });
  const sendRequestFrom = (address: string) =>
    app.inject({ url: '/health', headers: { 'x-forwarded-proto': 'https', 'x-forwarded-for': address } });
  await sendRequestFrom('192.0.2.1');
  await sendRequestFrom('192.0.2.1');
  expect((await sendRequestFrom('192.0.2.2')).statusCode).toBe(200);
});
