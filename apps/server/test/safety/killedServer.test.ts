import { expect, test } from 'vitest';
import { createExam } from '../support/examFactories';
import { createSampleInstitution } from '../support/importFactories';
import { readSample } from '../support/spreadsheets';
import { startTestServer } from '../support/testServer';
import { lockTable, waitForBlockedStatement } from './support/databaseFaults';
import { forkServer } from './support/forkServer';
import { countTableRows } from './support/countTableRows';
import { createUploadForm } from './support/sendRequest';

const server = await startTestServer();
const forkedServer = await forkServer(server);
const { ownerPool } = server.dependencies.pools;

test('a server that is killed during an import leaves no row of it', async () => {
  const { admin } = await createSampleInstitution(server);
  const examId = await createExam(admin);
  const initialRowCounts = await countTableRows(ownerPool);
  // The import writes the ranks after the results.
  const unlockTable = await lockTable(server, 'result_ranks');
  const form = createUploadForm(readSample('lgs-template.csv'));
  const upload = forkedServer.sendRequest('POST', `/exams/${examId}/result-imports`, admin, form);
  expect(await waitForBlockedStatement(server, 'result_ranks')).toContain('result_subjects');

  await Promise.all([expect(upload).rejects.toThrow('fetch failed'), forkedServer.killProcess()]);
  await unlockTable();
  // This lock is granted only after the import's transaction has ended.
  await lockTable(server, 'exam_results');

  expect(await countTableRows(ownerPool)).toEqual(initialRowCounts);
});
