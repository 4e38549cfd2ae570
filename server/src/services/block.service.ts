import { sql, type RawBuilder } from "kysely";
import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import { fetchPage } from "../database/paging";
import type { Page, PageQuery } from "../schemas/common.schema";
import type { Hunter } from "../schemas/user.schema";
import type { Viewer } from "./viewer";

export interface PublicIdentity {
  /** Null for a deleted or blocked user. */
  id: string | null;
  handle: string;
}

/** How the user in `userIdColumn` appears to the viewer. */
export function selectPublicIdentity(
  userIdColumn: string,
  viewer: Viewer,
): RawBuilder<PublicIdentity> {
  const userId = sql.ref(userIdColumn);
  return sql`case
    when ${userId} is null then '{"id": null, "handle": "former hunter"}'::json
    when ${isBlockedBy(userIdColumn, viewer)} then '{"id": null, "handle": "blocked hunter"}'::json
    else (
      select json_build_object('id', hunter.id, 'handle', hunter.handle)
      from users as hunter where hunter.id = ${userId}
    )
  end`;
}

export function isBlockedBy(
  userIdColumn: string,
  { user, ignoresBlocks }: Viewer,
): RawBuilder<boolean> {
  if (ignoresBlocks) return sql`false`;
  return sql`(${sql.ref(userIdColumn)} in (
    select blocked_user_id from blocks where blocks.user_id = ${user.id}
  ))`;
}

export async function assertOtherUser(
  { database }: Context,
  actorId: string,
  userId: string,
): Promise<void> {
  if (userId === actorId) throw new ApiError("own_account", `user ${userId} is the current user`);
  await database
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow(() => new ApiError("not_found", `user ${userId} does not exist`));
}

export function listBlockedUsers(
  { database }: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<Hunter>> {
  const query = database
    .selectFrom("blocks")
    .innerJoin("users", "users.id", "blocks.blockedUserId")
    .select(["users.id", "users.handle"])
    .where("blocks.userId", "=", userId)
    .orderBy("users.handle");
  return fetchPage(query, page);
}

export async function blockUser(
  context: Context,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  // The transaction's write lock keeps the other user from being deleted between the statements.
  await runTransaction(context, async (transaction) => {
    await assertOtherUser(transaction, userId, blockedUserId);
    await transaction.database
      .insertInto("blocks")
      .values({ userId, blockedUserId, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unblockUser(
  { database }: Context,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await database
    .deleteFrom("blocks")
    .where("userId", "=", userId)
    .where("blockedUserId", "=", blockedUserId)
    .execute();
}
