import { once } from 'node:events';
import { existsSync } from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { extractText } from 'unpdf';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { createDatabaseOwner } from './support/databaseOwner';
import { ADMIN, PASSWORD, publishSampleExam, STUDENT, STUDENT_EMAIL } from './support/publishSampleExam';
import { createCertificate, createReleaseDirectory, runProgram } from './support/releaseDirectory';
import { startServerProcess, type ServerProcess } from './support/serverProcess';
import { startSmtpServer } from './support/smtpServer';

const directory = await createReleaseDirectory();
const owner = await createDatabaseOwner();
const environment = {
  PATH: process.env.PATH ?? '',
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://127.0.0.1',
  DATABASE_URL: await owner.createDatabase(),
  TOKEN_SECRET: 'release-test-token-secret-0123456789',
  SMTP_URL: await startSmtpServer(),
  MAIL_FROM: 'netrota@example.com',
  NPM_CONFIG_UPDATE_NOTIFIER: 'false',
  ...(await createCertificate(directory)),
};

function runInRelease(command: string, args: string[], variables = {}) {
  return runProgram(command, args, { cwd: directory, env: { ...environment, ...variables } });
}

async function createInstitution(): Promise<string> {
  const args = ['--name=Kurum', `--admin-name=${ADMIN.fullName}`, `--admin-email=${ADMIN.email}`];
  const { stdout } = await runInRelease('node', ['apps/server/dist/createInstitution.js', ...args]);
  return stdout.trim().split('\n').at(-1) ?? '';
}

async function startSecondServer(variables = {}) {
  const secondServer = await startServerProcess(directory, { ...environment, ...variables });
  onTestFinished(async () => void (await secondServer.stopProcess()));
  return secondServer;
}

let server: ServerProcess;
let studentToken: string;
let resultPath: string;

beforeAll(async () => {
  await runInRelease('npm', ['run', 'migrate']);
  server = await startServerProcess(directory, environment);
  const exam = await publishSampleExam(server, await createInstitution());
  studentToken = exam.studentToken;
  resultPath = `/students/${exam.studentId}/results/${exam.examId}`;
});
afterAll(() => server?.stopProcess());

test.each(['tsx', 'vitest', 'esbuild', 'react-native'])('runs without the package %s', (packageName) => {
  expect(existsSync(path.join(directory, 'node_modules', packageName))).toBe(false);
});

test('serves an imported result to its student over HTTPS', async () => {
  const { data } = await server.createClient(studentToken).get(resultPath);
  expect(data.totalNet).toBe(74);
});

test('serves the result as a PDF over HTTPS', async () => {
  const { data } = await server
    .createClient(studentToken)
    .get(`${resultPath}/pdf`, { responseType: 'arraybuffer' });
  const { text } = await extractText(new Uint8Array(data), { mergePages: true });
  expect(text).toContain('Toplam net 74,00');
});

test('does not answer plain HTTP', async () => {
  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow('fetch failed');
});

test('logs no name, address, password or token', () => {
  const log = server.logLines.join('\n');
  const privateValues = [
    ADMIN.fullName,
    ADMIN.email,
    STUDENT.fullName,
    STUDENT_EMAIL,
    PASSWORD,
    studentToken,
  ];
  expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
});

test('refuses to start without a secret and TLS, and names both', async () => {
  const variables = { TOKEN_SECRET: '', TLS_CERTIFICATE_FILE: '', TLS_KEY_FILE: '' };
  await expect(runInRelease('npm', ['start'], variables)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('- TOKEN_SECRET is required\n- TLS_CERTIFICATE_FILE or TRUSTED_PROXIES'),
  });
});

test('migrates an up-to-date database without an error', async () => {
  expect((await runInRelease('npm', ['run', 'migrate'])).stdout).toContain('The database is up to date.');
});

test('finishes a request in flight after SIGTERM, then exits with 0', async () => {
  const { url, httpsAgent, waitForLog, stopProcess } = await startSecondServer();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = https.request(`${url}/auth/login`, { method: 'POST', agent: httpsAgent, headers });
  await once(request, 'continue');

  const exitCode = stopProcess();
  await waitForLog(/server stopping/);
  request.end(JSON.stringify({ email: ADMIN.email, password: PASSWORD }));
  const [response] = await once(request, 'response');

  expect({ statusCode: response.resume().statusCode, exitCode: await exitCode }).toEqual({
    statusCode: 200,
    exitCode: 0,
  });
});

test('exits with 0 after SIGTERM while a secure WebSocket is open', async () => {
  const { url, httpsAgent, stopProcess } = await startSecondServer();
  const socket = new WebSocket(`${url}/coach`, ['bearer', studentToken], { agent: httpsAgent });
  await once(socket, 'open');
  expect(await stopProcess()).toBe(0);
});

test('serves the result from a restored backup', async () => {
  const restoredUrl = await owner.createDatabase();
  await runInRelease('pg_dump', ['--format=custom', '--file=netrota.dump', environment.DATABASE_URL]);
  await runInRelease('pg_restore', ['--single-transaction', `--dbname=${restoredUrl}`, 'netrota.dump']);
  await runInRelease('npm', ['run', 'migrate'], { DATABASE_URL: restoredUrl });

  const restoredServer = await startSecondServer({ DATABASE_URL: restoredUrl });
  const { data } = await restoredServer.createClient(studentToken).get(resultPath);
  expect(data.totalNet).toBe(74);
});
