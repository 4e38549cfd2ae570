import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { releaseStalledJobs } from "../../src/database/job-queue";
import { startWorker } from "../../src/jobs/start-worker";
import { createHunterOf, listItems } from "../support/actions";
import {
  createTestBottle,
  createTestSighting,
  createTestUser,
  uploadTestPhoto,
} from "../support/factories";
import { server } from "../support/test-server";

test.each([
  [5, 0],
  [31, 1],
])(
  "an alert job that a worker locked %i seconds ago makes %i alerts after the release",
  async (seconds, expectedCount) => {
    const bottle = await createTestBottle();
    const hunter = await createHunterOf([bottle]);
    await createTestSighting({ bottle });
    await sql`
    update graphile_worker._private_jobs
    set locked_by = 'crashed-worker', locked_at = now() - make_interval(secs => ${seconds})
  `.execute(server.database);

    await releaseStalledJobs(server.database);
    await server.runJobs();

    expect(await listItems(hunter, "/alerts")).toHaveLength(expectedCount);
  },
);

test("a started worker reads an uploaded photo", async () => {
  const stopWorker = await startWorker(server.context, server.recognizer);
  onTestFinished(stopWorker);
  const user = await createTestUser();

  const photo = await uploadTestPhoto(user);

  const getState = async () => (await user.get(`/photos/${photo.body.id}`)).body.state;
  await expect.poll(getState, { timeout: 30_000 }).toBe("analyzed");
});
