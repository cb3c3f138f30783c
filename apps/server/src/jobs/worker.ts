import { EventEmitter, once } from 'node:events';
import { delay } from 'es-toolkit';
import { Logger, run, type RunnerOptions, type Task, type WorkerEvents } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import type { JobDefinition } from './defineJob';
import { JOB_DEFINITIONS } from './jobDefinitions';

const WORKER_CONCURRENCY = 5;
const RESTART_DELAY_MS = 1000;

export interface Worker {
  /** Waits for the running jobs. */
  stop: () => Promise<void>;
}

function createTask(dependencies: Dependencies, definition: JobDefinition): Task {
  return async (payload, { job }) => {
    const attempt = { isLastAttempt: job.attempts >= job.max_attempts };
    try {
      await definition.run(dependencies, definition.payloadSchema.parse(payload), attempt);
    } catch (error) {
      // The queue stores and logs the thrown error's message, and the original can quote personal data.
      throw new Error(`job ${definition.name} failed`, { cause: error });
    }
  };
}

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pools.ownerPool,
    noHandleSignals: true,
    // Without batching, nothing awaits the query that stores a job's outcome, and its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(JOB_DEFINITIONS.map((job) => [job.name, createTask(dependencies, job)])),
    logger: new Logger(() => (level: string, message, meta) => {
      if (level === 'error') dependencies.logger.error({ err: meta?.error }, message);
    }),
  };
}

function createCrontab(): string {
  return JOB_DEFINITIONS.filter((job) => job.cronSchedule)
    .map((job) => `${job.cronSchedule} ${job.name} ?max=${job.maxAttempts}`)
    .join('\n');
}

/** A runner ends by itself when it cannot store a job's outcome, so it is replaced until `stopSignal` aborts. */
async function runJobsUntilStopped(dependencies: Dependencies, stopSignal: AbortSignal): Promise<void> {
  const { pools, logger } = dependencies;
  const stopRequest = once(stopSignal, 'abort');
  const events: WorkerEvents = new EventEmitter();
  let lastPoolId: string | undefined;
  events.on('pool:create', ({ workerPool }) => {
    lastPoolId = workerPool.id;
  });

  while (!stopSignal.aborted) {
    try {
      // The previous runner's jobs would otherwise stay locked for four hours.
      if (lastPoolId)
        await pools.ownerPool.query('select graphile_worker.force_unlock_workers($1)', [[lastPoolId]]);
      const runner = await run({
        ...createWorkerOptions(dependencies),
        concurrency: WORKER_CONCURRENCY,
        crontab: createCrontab(),
        events,
      });
      await Promise.race([runner.promise, stopRequest.then(() => runner.stop())]);
    } catch (error) {
      logger.error({ err: error }, 'the job runner failed');
    }
    await Promise.race([delay(RESTART_DELAY_MS), stopRequest]);
  }
}

export function startWorker(dependencies: Dependencies): Worker {
  const stopController = new AbortController();
  const completion = runJobsUntilStopped(dependencies, stopController.signal);
  return {
    stop: () => {
      stopController.abort();
      return completion;
    },
  };
}
