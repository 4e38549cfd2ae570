import { runDatabaseCommand } from "./cli/run-command";
import { createContext } from "./create-context";
import { parseEnvironment } from "./environment";
import { startWorker } from "./jobs/start-worker";
import { createOcrLabelRecognizer } from "./recognition/ocr-label-recognizer";
import { waitForShutdownSignal } from "./shutdown";

await runDatabaseCommand(async (connection) => {
  const context = createContext(parseEnvironment(process.env), connection);
  const stopWorker = await startWorker(context, await createOcrLabelRecognizer());
  context.logger.info("worker started");
  await waitForShutdownSignal();
  await stopWorker();
});
