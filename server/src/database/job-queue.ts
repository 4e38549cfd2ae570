import { sql } from "kysely";
import { z } from "zod";
import type { Database } from "./connect";

const JOB_LEASE_SECONDS = 30;

export const JOB_PAYLOAD_SCHEMAS = {
  "recognize-photo": z.object({ photoId: z.string() }),
  "send-alerts": z.object({ sightingIds: z.array(z.string()) }),
  "delete-photo-files": z.object({ photoIds: z.array(z.string()) }),
};

type JobName = keyof typeof JOB_PAYLOAD_SCHEMAS;

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Name extends JobName>(
  database: Database,
  name: Name,
  payload: z.infer<(typeof JOB_PAYLOAD_SCHEMAS)[Name]>,
  delaySeconds = 0,
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, run_at := now() + make_interval(secs => ${delaySeconds})
    )
  `.execute(database);
}

/**
 * graphile-worker leaves a crashed worker's jobs locked for four hours. Every job is safe to run
 * twice, so a job that is merely slow loses nothing by being released.
 */
export async function releaseStalledJobs(database: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(secs => ${JOB_LEASE_SECONDS})
    ))
  `.execute(database);
}
