import { Logger, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import type { JobDefinition } from './defineJob';
import { JOB_DEFINITIONS } from './jobDefinitions';

const WORKER_CONCURRENCY = 5;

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
    taskList: Object.fromEntries(JOB_DEFINITIONS.map((job) => [job.name, createTask(dependencies, job)])),
    logger: new Logger(() => (level: string, message, meta) => {
      if (level === 'error') dependencies.logger.error({ err: meta?.error }, message);
    }),
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronLines = JOB_DEFINITIONS.filter((job) => job.cronSchedule).map(
    (job) => `${job.cronSchedule} ${job.name} ?max=${job.maxAttempts}`,
  );
  return run({
    ...createWorkerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    crontab: cronLines.join('\n'),
  });
}
