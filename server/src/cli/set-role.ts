import { z } from "zod";
import { OperatorError } from "../operator-error";
import { emailSchema, roleSchema } from "../schemas/user.schema";
import { runDatabaseCommand } from "./run-command";

await runDatabaseCommand(async ({ database }) => {
  const { data: commandArguments } = z
    .tuple([emailSchema, roleSchema])
    .safeParse(process.argv.slice(2));
  if (!commandArguments)
    throw new OperatorError("Usage: npm run set-role -- EMAIL hunter|moderator");
  const [email, role] = commandArguments;
  const user = await database
    .updateTable("users")
    .set({ role })
    .where("email", "=", email)
    .returning("handle")
    .executeTakeFirstOrThrow(() => new OperatorError(`No account has the e-mail ${email}.`));
  console.log(`@${user.handle} is now a ${role}.`);
});
