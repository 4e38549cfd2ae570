import { sum } from "d3-array";
import { sql, type Selectable } from "kysely";
import type { Context } from "../context";
import type { PointTotals } from "../database/generated/schema";
import type { Position } from "../database/geography";
import { PERIOD_NAMES } from "../schemas/leaderboard.schema";
import { getPeriod } from "./calendar";
import { getHome } from "./viewer";

export const GRID_CELL_DEGREES = 0.25;
/** The `gridCell` under which point_total_counts counts every user. */
export const ALL_GRID_CELLS = "all";

type PointTotal = Selectable<PointTotals>;

export interface PointChange {
  userId: string;
  /** Negative for a revocation. */
  points: number;
  /** Decides which week and month change. */
  createdAt: Date;
}

export function getGridIndexes({ lat, lng }: Position): [latIndex: number, lngIndex: number] {
  return [Math.round(lat / GRID_CELL_DEGREES), Math.round(lng / GRID_CELL_DEGREES)];
}

function getGridCell(home: Position | null): string | null {
  return home && getGridIndexes(home).join(":");
}

/** One sorted statement, once in a transaction, so that two transactions cannot deadlock on it. */
async function updateTotalCounts(
  { database }: Context,
  oldTotals: PointTotal[],
  newTotals: PointTotal[],
): Promise<void> {
  const changes = [
    ...oldTotals.map((total) => ({ ...total, delta: -1 })),
    ...newTotals.map((total) => ({ ...total, delta: 1 })),
  ];
  await sql`
    insert into point_total_counts (period_key, grid_cell, points, user_count)
    select "periodKey", cell, points, sum(delta)
    from json_to_recordset(${JSON.stringify(changes)})
        as change("periodKey" text, "gridCell" text, points integer, delta integer),
      unnest(array["gridCell", ${ALL_GRID_CELLS}]) as cell
    where cell is not null
    group by 1, 2, 3
    order by 1, 2, 3
    on conflict (period_key, grid_cell, points)
      do update set user_count = point_total_counts.user_count + excluded.user_count
  `.execute(database);
}

function sumPointsByPeriod(changes: PointChange[], timeZone: string): Map<string, number> {
  const pointsByPeriod = new Map<string, number>();
  for (const { createdAt, points } of changes) {
    for (const periodName of PERIOD_NAMES) {
      const { key } = getPeriod(periodName, createdAt, timeZone);
      pointsByPeriod.set(key, (pointsByPeriod.get(key) ?? 0) + points);
    }
  }
  return pointsByPeriod;
}

async function updateUserTotals(
  { database, timeZone }: Context,
  userId: string,
  changes: PointChange[],
): Promise<{ oldTotals: PointTotal[]; newTotals: PointTotal[] }> {
  const pointsByPeriod = sumPointsByPeriod(changes, timeZone);
  const user = await database
    .updateTable("users")
    .set((eb) => ({
      points: eb(
        "points",
        "+",
        sum(changes, (change) => change.points),
      ),
    }))
    .where("id", "=", userId)
    .returning(["homeLat", "homeLng"])
    .executeTakeFirstOrThrow();
  const oldTotals = await database
    .deleteFrom("pointTotals")
    .where("userId", "=", userId)
    .where("periodKey", "in", [...pointsByPeriod.keys()])
    .returningAll()
    .execute();
  const gridCell = getGridCell(getHome(user));
  const newTotals = [...pointsByPeriod]
    .map(([periodKey, points]) => {
      const oldPoints = oldTotals.find((total) => total.periodKey === periodKey)?.points ?? 0;
      return { userId, periodKey, gridCell, points: oldPoints + points };
    })
    .filter((total) => total.points > 0);
  if (newTotals.length > 0) await database.insertInto("pointTotals").values(newTotals).execute();
  return { oldTotals, newTotals };
}

/** Keeps users' points and the leaderboard equal to their unrevoked point events. */
export async function applyPointChanges(
  transaction: Context,
  changes: PointChange[],
): Promise<void> {
  const userIds = [...new Set(changes.map((change) => change.userId))].sort();
  const updates = [];
  for (const userId of userIds) {
    const userChanges = changes.filter((change) => change.userId === userId);
    updates.push(await updateUserTotals(transaction, userId, userChanges));
  }
  await updateTotalCounts(
    transaction,
    updates.flatMap((update) => update.oldTotals),
    updates.flatMap((update) => update.newTotals),
  );
}

/** The caller holds the user's row lock. */
export async function movePointTotals(
  transaction: Context,
  userId: string,
  home: Position,
): Promise<void> {
  const { database } = transaction;
  const oldTotals = await database
    .selectFrom("pointTotals")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
  const newTotals = await database
    .updateTable("pointTotals")
    .set({ gridCell: getGridCell(home) })
    .where("userId", "=", userId)
    .returningAll()
    .execute();
  await updateTotalCounts(transaction, oldTotals, newTotals);
}

export async function deletePointTotals(transaction: Context, userId: string): Promise<void> {
  const oldTotals = await transaction.database
    .deleteFrom("pointTotals")
    .where("userId", "=", userId)
    .returningAll()
    .execute();
  await updateTotalCounts(transaction, oldTotals, []);
}
