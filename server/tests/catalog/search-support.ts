import type { NewBottleRow } from "../../src/catalog/insert-bottles";
import { mergeBottles } from "../../src/services/merge.service";
import { createTestUser } from "../support/factories";
import { server } from "../support/test-server";

/** Sends GET /bottles as a new user, and returns the bottles. */
export async function searchBottles(parameters: Record<string, string>): Promise<NewBottleRow[]> {
  const user = await createTestUser();
  const { body } = await user.get(`/bottles?${new URLSearchParams(parameters)}`);
  return body.items;
}

export async function searchNames(query: string) {
  return (await searchBottles({ query })).map((bottle) => bottle.name);
}

export async function mergeTestBottles(source: { id: string }, target: { id: string }) {
  await mergeBottles(server.context, { sourceId: source.id, targetId: target.id });
}
