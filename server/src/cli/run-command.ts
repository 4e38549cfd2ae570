import { connectDatabase, type Connection } from "../database/connect";
import { OperatorError } from "../operator-error";

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

export async function runDatabaseCommand(
  command: (connection: Connection) => Promise<void>,
): Promise<void> {
  await runCommand(async () => {
    const connection = await connectDatabase(process.env.DATABASE_URL);
    await command(connection);
    await connection.pool.end();
  });
}
