import { sql } from "kysely";
import type { Context } from "../context";
import { computeDistance, getBoundingBox, METERS_PER_MILE } from "../database/geography";
import { fetchPage } from "../database/paging";
import type { Page, PageQuery } from "../schemas/common.schema";
import type {
  CurrentUserEntry,
  Leaderboard,
  LeaderboardEntry,
  LeaderboardQuery,
} from "../schemas/leaderboard.schema";
import { selectPublicIdentity } from "./block.service";
import { getPeriod } from "./calendar";
import { ALL_GRID_CELLS, getGridIndexes, GRID_CELL_DEGREES } from "./point-total.service";
import type { Viewer } from "./viewer";

const NEARBY_RADIUS_METERS = 50 * METERS_PER_MILE;

interface Board {
  periodKey: string;
  /** Null for the national board. */
  gridCells: string[] | null;
}

/** Measures between grid points only, so that moving one's home cannot locate another's. */
async function listNearbyGridCells({ database }: Context, { origin }: Viewer): Promise<string[]> {
  if (!origin) return [];
  const [latIndex, lngIndex] = getGridIndexes(origin);
  const center = { lat: latIndex * GRID_CELL_DEGREES, lng: lngIndex * GRID_CELL_DEGREES };
  const box = getBoundingBox(center, NEARBY_RADIUS_METERS);
  const [southIndex, westIndex] = getGridIndexes({ lat: box.south, lng: box.west });
  const [northIndex, eastIndex] = getGridIndexes({ lat: box.north, lng: box.east });
  const { rows } = await sql<{ gridCell: string }>`
    select lat_index || ':' || lng_index as grid_cell
    from generate_series(${southIndex}::integer, ${northIndex}) as lat_index,
      generate_series(${westIndex}::integer, ${eastIndex}) as lng_index,
      lateral (select lat_index * ${GRID_CELL_DEGREES}::float8 as lat,
        lng_index * ${GRID_CELL_DEGREES}::float8 as lng) as cell
    where ${computeDistance("cell.", center)} <= ${NEARBY_RADIUS_METERS}
  `.execute(database);
  return rows.map((row) => row.gridCell);
}

async function listEntries(
  { database }: Context,
  viewer: Viewer,
  { periodKey, gridCells }: Board,
  page: PageQuery,
): Promise<Page<LeaderboardEntry>> {
  const topRows = sql`order by points desc, user_id limit ${(page.cursor ?? 0) + page.limit + 1}`;
  const periodTotals = sql`select user_id, points from point_totals where period_key = ${periodKey}`;
  // The nearby leaders are among each cell's leaders, which an index returns in order.
  const leaders = gridCells
    ? sql`select total.* from unnest(${gridCells}::text[]) as cell,
        lateral (${periodTotals} and grid_cell = cell ${topRows}) as total ${topRows}`
    : sql`${periodTotals} ${topRows}`;
  const query = database
    .selectFrom(sql<{ userId: string; points: number }>`(${leaders})`.as("leaders"))
    .select([
      "points",
      sql<number>`rank() over (order by points desc)`.as("rank"),
      selectPublicIdentity("leaders.userId", viewer).as("hunter"),
    ])
    .orderBy("points", "desc")
    .orderBy("userId");
  const { items, nextCursor } = await fetchPage(query, page);
  const entries = items.map(({ rank, points, hunter }) => ({
    rank,
    points,
    userId: hunter.id,
    handle: hunter.handle,
    isCurrentUser: hunter.id === viewer.user.id,
  }));
  return { items: entries, nextCursor };
}

async function getCurrentUserEntry(
  { database }: Context,
  { user }: Viewer,
  { periodKey, gridCells }: Board,
): Promise<CurrentUserEntry> {
  const ownTotal = await database
    .selectFrom("pointTotals")
    .select("points")
    .where("userId", "=", user.id)
    .where("periodKey", "=", periodKey)
    .executeTakeFirst();
  const points = ownTotal?.points ?? 0;
  const closestHigher = await database
    .selectFrom("pointTotalCounts")
    .select([
      "points",
      sql<number>`sum(user_count)`.as("userCount"),
      sql<number>`(sum(sum(user_count)) over ())::integer`.as("higherUserCount"),
    ])
    .where("periodKey", "=", periodKey)
    .where("gridCell", "=", sql<string>`any(${gridCells ?? [ALL_GRID_CELLS]})`)
    .where("points", ">", points)
    .where("userCount", ">", 0)
    .groupBy("points")
    .orderBy("points")
    .limit(1)
    .executeTakeFirst();
  if (!closestHigher) return { rank: 1, handle: user.handle, points, nextRank: null };
  const rank = closestHigher.higherUserCount + 1;
  const nextRank = { rank: rank - closestHigher.userCount, points: closestHigher.points };
  return { rank, handle: user.handle, points, nextRank };
}

export async function getLeaderboard(
  context: Context,
  viewer: Viewer,
  query: LeaderboardQuery,
): Promise<Leaderboard> {
  const period = getPeriod(query.period, context.clock.now(), context.timeZone);
  const gridCells = query.scope === "nearby" ? await listNearbyGridCells(context, viewer) : null;
  const board = { periodKey: period.key, gridCells };
  const [page, currentUserEntry] = await Promise.all([
    listEntries(context, viewer, board, query),
    getCurrentUserEntry(context, viewer, board),
  ]);
  return { ...page, currentUserEntry, periodEndsAt: period.endsAt };
}
