import { seedReferenceData } from "../seeds/seed-reference-data";
import { runDatabaseCommand } from "./run-command";

await runDatabaseCommand(({ database }) => seedReferenceData(database, console.log));
