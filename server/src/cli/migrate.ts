import { migrateDatabase } from "../database/migrate";
import { runDatabaseCommand } from "./run-command";

await runDatabaseCommand(async (connection) => {
  const migrationNames = await migrateDatabase(connection);
  console.log(`Applied migrations: ${migrationNames.join(", ") || "none were pending"}.`);
});
