import { searchBottles, type Bottle } from "@/lib/api/generated";

import type { TestUser } from "./api-driver";

/** The first search result for `query`. */
export async function findBottle({ client }: TestUser, query: string): Promise<Bottle> {
  const [bottle] = (await searchBottles({ client, query: { query } })).data.items;
  if (!bottle) throw new Error(`No bottle matches query "${query}"`);
  return bottle;
}
