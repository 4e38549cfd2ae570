import { sql } from "kysely";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import { computeDistance, METERS_PER_MILE, type Position } from "../database/geography";
import type { ZipCodeArea } from "../schemas/user.schema";

const MAX_AREA_DISTANCE_METERS = 50 * METERS_PER_MILE;

export function getZipCodeArea({ database }: Context, zipCode: string): Promise<ZipCodeArea> {
  return database
    .selectFrom("zipCodes")
    .select(["lat", "lng", "city", "state"])
    .where("zipCode", "=", zipCode.slice(0, 5))
    .executeTakeFirstOrThrow(
      () => new ApiError("zip_code_not_found", `zipCode ${zipCode} does not exist`),
    );
}

/** Names the town of the nearest ZIP code, or returns null outside the United States. */
export async function findAreaName(
  { database }: Context,
  position: Position,
): Promise<string | null> {
  const area = await database
    .selectFrom("zipCodes")
    .select(["city", "state", computeDistance("", position).as("distanceMeters")])
    .orderBy(sql`point(lng, lat) <-> point(${position.lng}, ${position.lat})`)
    .limit(1)
    .executeTakeFirst();
  return area && area.distanceMeters <= MAX_AREA_DISTANCE_METERS
    ? `${area.city}, ${area.state}`
    : null;
}
