import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import type { Dependencies } from '../../../dependencies';
import { ApiError } from '../../../http/ApiError';
import type { GridReply } from '../spreadsheetProcess';
import type { Grid, GridRequest } from './grid';

const MAX_PROCESS_COUNT = 2;
const MAX_HEAP_MB = 512;
const PARSE_TIMEOUT_MS = 60_000;

const limitConcurrency = pLimit(MAX_PROCESS_COUNT);

function runProcess({ spreadsheetProcess }: Dependencies, request: GridRequest): Promise<Grid> {
  return new Promise((resolve, reject) => {
    const child = fork(spreadsheetProcess.moduleUrl, {
      execArgv: [...spreadsheetProcess.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: PARSE_TIMEOUT_MS,
    });
    child.on('message', (reply: GridReply) => {
      if ('grid' in reply) resolve(reply.grid);
      else reject(new ApiError(reply.code, reply.message));
      child.kill();
    });
    child.on('error', reject);
    child.on('close', (exitCode, signal) => {
      if (signal)
        reject(
          new ApiError(
            'spreadsheet_too_large',
            `parsing exceeded ${MAX_HEAP_MB} MB or ${PARSE_TIMEOUT_MS} ms`,
          ),
        );
      else reject(new Error(`spreadsheet process exited with code ${exitCode}`));
    });
    child.send(request);
  });
}

/** Parses an upload in a forked process, where a huge file can neither stall nor crash the server. */
export function readGrid(dependencies: Dependencies, request: GridRequest): Promise<Grid> {
  return limitConcurrency(runProcess, dependencies, request);
}
