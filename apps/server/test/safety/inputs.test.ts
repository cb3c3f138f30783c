import { cloneDeep, get, set } from 'es-toolkit/compat';
import { expect, test } from 'vitest';
import { readSample } from '../support/spreadsheets';
import { EXAMPLES } from './catalog/examples';
import { sendExample } from './support/example';
import { startExampleServer } from './support/exampleServer';
import { listRouteFields } from './support/inputFields';
import { getExtremeValues, getInvalidValues } from './support/inputValues';
import { createUploadForm, sendHttpRequest } from './support/sendRequest';

const { context } = await startExampleServer();

const CASES = EXAMPLES.map((example) => [example.name, example] as const);
const UPLOAD_CASES = CASES.filter(([, { route }]) => route.isUpload);
// Parsing or rendering a file is too slow to repeat for each accepted value.
const JSON_CASES = CASES.filter(([, { route }]) => !route.isUpload && !route.fileMimeType);

function postAsAdmin(path: string, body: unknown) {
  return sendHttpRequest('POST', context.url + path, context.accessTokens.admin, body);
}

test.each(CASES)('%s answers each invalid value with 400', async (_name, example) => {
  const input = await example.createInput(context);
  for (const field of listRouteFields(example.route)) {
    for (const [description, value] of Object.entries(getInvalidValues(field))) {
      const response = await sendExample(context, example, set(cloneDeep(input), field.path, value));
      // The router refuses a long path parameter without naming it.
      const issuePath = field.path[0] === 'params' ? '' : field.path.slice(1).join('.');
      expect
        .soft(response, `${field.path.join('.')}: ${description}`)
        .toEqual({ status: 400, text: expect.stringContaining(issuePath) });
    }
  }
});

test.each(UPLOAD_CASES)('%s answers a truncated workbook with 400', async (_name, example) => {
  const file = readSample('lgs-net-list.xlsx').subarray(0, 3000);
  const input = { ...(await example.createInput(context)), file };
  expect(await sendExample(context, example, input)).toMatchObject({ status: 400 });
});

test.each(UPLOAD_CASES)('%s answers a file over 10 MiB with 413', async (_name, example) => {
  const input = { ...(await example.createInput(context)), file: new Uint8Array(10 * 1024 * 1024 + 1) };
  expect(await sendExample(context, example, input)).toMatchObject({ status: 413 });
});

test('a NUL character in a cell gives 400', async () => {
  const form = createUploadForm('Öğrenci No;Ad Soyad;Sınıf\n9002;Ece\0 Korkmaz;8-A');
  expect(await postAsAdmin('/roster-imports', form)).toMatchObject({ status: 400 });
});

test.each([
  ['no boundary', 'multipart/form-data', 'text'],
  [
    'no final boundary',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nNo',
  ],
  ['a JSON body', 'application/json', '{}'],
])('an upload with %s gives 400', async (_description, type, content) => {
  expect(await postAsAdmin('/roster-imports', new Blob([content], { type }))).toMatchObject({ status: 400 });
});

test.each([
  ['truncated JSON', 'application/json', '{"name": "8-'],
  ['an array', 'application/json', '[]'],
  ['an infinite number', 'application/json', '{"name": "8-D", "gradeLevel": 1e999}'],
  ['a prototype key', 'application/json', '{"name": "8-D", "gradeLevel": 8, "__proto__": {}}'],
  ['deep nesting', 'application/json', `{"name": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ['another content type', 'application/xml', '<class/>'],
])('a body with %s gives 400', async (_description, type, content) => {
  expect(await postAsAdmin('/classes', new Blob([content], { type }))).toMatchObject({ status: 400 });
});

test.each(JSON_CASES)('%s answers no extreme value with 500', async (_name, example) => {
  const exampleInput = await example.createInput(context);
  const fields = listRouteFields(example.route).filter(
    ({ path }) => path.length > 1 || path[0] in exampleInput,
  );
  for (const field of fields) {
    for (const [description, value] of Object.entries(
      getExtremeValues(field, get(exampleInput, field.path)),
    )) {
      const input = cloneDeep(await example.createInput(context));
      const { status } = await sendExample(context, example, set(input, field.path, value));
      expect.soft(status, `${field.path.join('.')}: ${description}`).toBeLessThan(500);
    }
  }
});
