import { createApp } from "./app";
import { runDatabaseCommand } from "./cli/run-command";
import { createContext } from "./create-context";
import { parseEnvironment } from "./environment";
import { waitForShutdownSignal } from "./shutdown";
import { startApi } from "./start-api";

await runDatabaseCommand(async (connection) => {
  const environment = parseEnvironment(process.env);
  const context = createContext(environment, connection);
  const stopApi = await startApi(createApp(context), environment.PORT);
  context.logger.info({ port: environment.PORT }, "API listening");
  await waitForShutdownSignal();
  await stopApi();
});
