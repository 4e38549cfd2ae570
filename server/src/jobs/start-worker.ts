import { Logger, run, type RunnerOptions } from "graphile-worker";
import type { Context } from "../context";
import type { LabelRecognizer } from "../recognition/label-recognizer";
import { createDatabaseTasks, createRecognitionTasks, CRONTAB } from "./task-lists";

const DATABASE_JOB_CONCURRENCY = 4;

export function createRunnerOptions({ pool, logger }: Context): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === "error" || level === "warning") logger.error(message);
      else logger.debug(message);
    }),
  };
}

/** Starts taking jobs. The returned function waits for the running ones and stops. */
export async function startWorker(
  context: Context,
  recognizer: LabelRecognizer,
): Promise<() => Promise<void>> {
  // graphile-worker does not await the query that records a job's result, so a database outage
  // would end the process. That job stays locked until release-stalled-jobs runs.
  const logRejection = (error: unknown): void =>
    context.logger.error({ error }, "unhandled rejection");
  process.on("unhandledRejection", logRejection);

  const options = createRunnerOptions(context);
  // Recognition uses a whole core. It has its own runner, so that alerts do not queue behind it.
  const runners = [
    await run({
      ...options,
      taskList: createRecognitionTasks(context, recognizer),
      concurrency: 1,
      parsedCronItems: [],
    }),
    await run({
      ...options,
      taskList: createDatabaseTasks(context),
      concurrency: DATABASE_JOB_CONCURRENCY,
      crontab: CRONTAB,
    }),
  ];
  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
    process.off("unhandledRejection", logRejection);
  };
}
