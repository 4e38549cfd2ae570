import type { Bottle, BottleCategory } from "./api/generated";
import { zBottle } from "./api/generated/zod.gen";

/** Finds the distinct bottles at any depth of the cached API responses. */
export function collectBottles(responses: readonly unknown[]): Bottle[] {
  const bottlesById = new Map<string, Bottle>();

  function visitValue(value: unknown): void {
    if (typeof value !== "object" || value === null) return;
    const bottle = "nicknames" in value ? zBottle.safeParse(value).data : undefined;
    if (bottle) bottlesById.set(bottle.id, bottle);
    else Object.values(value).forEach(visitValue);
  }

  responses.forEach(visitValue);
  return [...bottlesById.values()];
}

/** Lower-case words and numbers, without accents or apostrophes. */
function splitTokens(text: string): string[] {
  const plainText = text.normalize("NFD").replace(/[\u0300-\u036f'‘’ʼ`´]/g, "");
  return plainText.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
}

/** A word matches as a prefix. A number must be equal: 10 does not find 107. */
function matchesToken(bottleToken: string, queryToken: string): boolean {
  return /^\d/.test(queryToken) ? bottleToken === queryToken : bottleToken.startsWith(queryToken);
}

/** Returns the bottles that match every token of `query`, in any order, shortest name first. */
export function filterBottles(
  bottles: readonly Bottle[],
  query: string,
  category?: BottleCategory,
): Bottle[] {
  const queryTokens = splitTokens(query);
  if (queryTokens.length === 0 && query !== "") return [];

  return bottles
    .filter((bottle) => {
      if (category && bottle.category !== category) return false;
      const bottleTokens = splitTokens([bottle.name, bottle.brand, ...bottle.nicknames].join(" "));
      return queryTokens.every((queryToken) =>
        bottleTokens.some((bottleToken) => matchesToken(bottleToken, queryToken)),
      );
    })
    .sort((first, second) => first.name.length - second.name.length);
}
