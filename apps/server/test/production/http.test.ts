import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { buildTestApp } from './buildTestApp';

const server = await startTestServer();

test.each(['/health', '/exams', '/unknown'])('sends the security headers for %s', async (url) => {
  expect((await server.anonymous.get(url)).headers).toMatchObject({
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test("keeps a route's own content security policy", async () => {
  const { headers } = await server.anonymous.get('/open/activate');
  expect(headers['content-security-policy']).toMatch(/^default-src 'none'/);
});

test('generates the request id instead of taking it from the client', async () => {
  const response = await server.app.inject({ url: '/health', headers: { 'x-request-id': 'chosen' } });
  expect(response.headers['x-request-id']).toMatch(/^[0-9a-f-]{36}$/);
});

test('refuses a JSON body over 1 MiB', async () => {
  const response = await server.anonymous.post('/auth/login', { email: 'a'.repeat(1024 * 1024) });
  expect(response).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('answers a malformed path with an error body', async () => {
  expect(await server.anonymous.get('/exams/%E0%A4%A')).toMatchObject({
    status: 400,
    body: { code: 'invalid_input' },
  });
});

describe('behind a trusted proxy', () => {
  test.each([
    [
      'accepts a request that the proxy received over HTTPS',
      '192.0.2.1',
      { 'x-forwarded-proto': 'https' },
      200,
    ],
    [
      'refuses a request that the proxy received over HTTP',
      '192.0.2.1',
      { 'x-forwarded-proto': 'http' },
      403,
    ],
    ['refuses a request without X-Forwarded-Proto', '192.0.2.1', {}, 403],
    ['ignores X-Forwarded-Proto from another address', '192.0.2.2', { 'x-forwarded-proto': 'https' }, 403],
  ])('%s', async (_title, remoteAddress, headers, expectedStatus) => {
    const app = await buildTestApp(server.dependencies, { trustedProxies: ['192.0.2.1'] });
    expect((await app.inject({ url: '/health', remoteAddress, headers })).statusCode).toBe(expectedStatus);
  });
});
