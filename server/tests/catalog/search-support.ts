import type { NewBottleRow } from "../../src/catalog/insert-bottles";
import { createTestUser } from "../support/factories";

/** Sends GET /bottles as a new user, and returns the bottles. */
export async function searchBottles(parameters: Record<string, string>): Promise<NewBottleRow[]> {
  const user = await createTestUser();
  const { body } = await user.get(`/bottles?${new URLSearchParams(parameters)}`);
  return body.items;
}

export async function searchNames(query: string) {
  return (await searchBottles({ query })).map((bottle) => bottle.name);
}
