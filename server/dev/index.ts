import { Hono } from "hono";
import { cors } from "hono/cors";
import { createApp } from "../src/app";
import { runCommand } from "../src/cli/run-command";
import { createContext } from "../src/create-context";
import { connectDatabase, type Connection } from "../src/database/connect";
import { migrateDatabase } from "../src/database/migrate";
import { startWorker } from "../src/jobs/start-worker";
import { seedReferenceData } from "../src/seeds/seed-reference-data";
import { waitForShutdownSignal } from "../src/shutdown";
import { startApi } from "../src/start-api";
import { MAIN_HANDLE, MODERATOR_HANDLE } from "./demo/demo-data";
import { getDemoLogin } from "./demo/demo-users";
import { seedDemo } from "./demo/seed-demo";
import { createDevRoutes } from "./dev.routes";
import { DEVELOPMENT_DATABASE_URL, getDevelopmentEnvironment } from "./environment";
import { FakePushSender } from "./fake-push-sender";
import { createDatabase, dropDatabase } from "./scratch-database";
import { startSmtpInbox } from "./smtp-inbox";
import { createSwitchableRecognizer } from "./switchable-recognizer";

// The test logins need no code, so only `npm run dev:phone` opens them to the local network.
const HOSTNAME = process.argv.includes("--lan") ? "0.0.0.0" : "127.0.0.1";

async function prepareDatabase(): Promise<Connection> {
  if (process.env.RESET_DATABASE === "on") await dropDatabase(DEVELOPMENT_DATABASE_URL);
  await createDatabase(DEVELOPMENT_DATABASE_URL);
  const connection = await connectDatabase(DEVELOPMENT_DATABASE_URL);
  await migrateDatabase(connection);
  await seedReferenceData(connection.database, console.log);
  return connection;
}

await runCommand(async () => {
  const connection = await prepareDatabase();
  const inbox = await startSmtpInbox({
    onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  const pushSender = new FakePushSender();
  const recognizer = await createSwitchableRecognizer();
  const environment = getDevelopmentEnvironment({ SMTP_URL: inbox.url });
  const context = { ...createContext(environment, connection), pushSender };
  if (process.env.DEMO !== "off") {
    await seedDemo(context);
    console.log(`Demo hunter: ${getDemoLogin(MAIN_HANDLE).email}`);
    console.log(`Demo moderator: ${getDemoLogin(MODERATOR_HANDLE).email}`);
  }

  const app = new Hono()
    .use(cors())
    .route("/dev", createDevRoutes(context, { inbox, pushSender, recognizer }))
    .mount("/", createApp(context).fetch, { replaceRequest: false });
  const stopWorker = await startWorker(context, recognizer);
  const stopApi = await startApi(app, environment.PORT, HOSTNAME);
  console.log(
    `The API is at http://localhost:${environment.PORT}. Sign-in codes are printed here.`,
  );

  await waitForShutdownSignal();
  await Promise.all([stopApi(), stopWorker(), inbox.close()]);
  await connection.pool.end();
});
