import { ApiError } from '../../http/ApiError';
import type { Grid, GridRequest } from './grid/grid';
import { parseGrid } from './grid/parseGrid';

// The entry of the process that `readGrid` forks for one file.

export type GridReply = { grid: Grid } | Pick<ApiError, 'code' | 'message'>;

async function createReply(request: GridRequest): Promise<GridReply> {
  try {
    return { grid: await parseGrid(request) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { code: error.code, message: error.message };
  }
}

process.on('message', (request: GridRequest) => {
  void createReply(request).then((reply) => process.send?.(reply));
});
