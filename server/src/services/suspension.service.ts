import type { Context } from "../context";
import { fetchPage } from "../database/paging";
import type { Page, PageQuery } from "../schemas/common.schema";
import type { Hunter } from "../schemas/user.schema";
import { assertOtherUser } from "./block.service";

export function listSuspendedUsers({ database }: Context, page: PageQuery): Promise<Page<Hunter>> {
  const query = database
    .selectFrom("users")
    .select(["id", "handle"])
    .where("suspendedAt", "is not", null)
    .orderBy("suspendedAt", "desc")
    .orderBy("id");
  return fetchPage(query, page);
}

export async function setUserSuspended(
  context: Context,
  moderatorId: string,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  await assertOtherUser(context, moderatorId, userId);
  await context.database
    .updateTable("users")
    .set({ suspendedAt: isSuspended ? context.clock.now() : null })
    .where("id", "=", userId)
    .execute();
}
