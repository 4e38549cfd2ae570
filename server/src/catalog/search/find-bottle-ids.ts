import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/connect";
import type { BottleCategory } from "../categories";
import { correctTypos } from "./correct-typos";
import { hasBrandAndMostTerms, hasEveryTerm } from "./filters";
import { parseQuery, type ParsedQuery } from "./parse-query";
import { computeRelevance } from "./relevance";

interface SearchOptions {
  category?: BottleCategory;
  limit: number;
}

/** A merged bottle's row stands for the bottle that it was merged into. */
async function rankBottleIds(
  database: Database,
  query: ParsedQuery,
  filter: RawBuilder<boolean>,
  { category, limit }: SearchOptions,
): Promise<string[]> {
  const hasCategory = sql`${category} = coalesce(
    (select target.category from bottles as target where target.id = bottles.merged_into), category
  )`;
  const { rows } = await sql<{ id: string }>`
    select coalesce(merged_into, id) as id
    from bottles
    where ${filter} and ${category ? hasCategory : sql`true`}
    group by 1
    order by max(${computeRelevance(query)}) desc, min(name), min(size_ml), 1
    limit ${limit}
  `.execute(database);
  return rows.map((row) => row.id);
}

/**
 * The ids of the bottles that `text` describes, best first. Each pass is more tolerant than the
 * one before, and runs only if that one found nothing.
 */
export async function findBottleIds(
  database: Database,
  text: string,
  options: SearchOptions,
): Promise<string[]> {
  const query = parseQuery(text);
  if (query.terms.length === 0) return [];
  const exactIds = await rankBottleIds(database, query, hasEveryTerm(query), options);
  if (exactIds.length > 0) return exactIds;

  const corrected = await correctTypos(database, query);
  const correctedIds = await rankBottleIds(database, corrected, hasEveryTerm(corrected), options);
  if (correctedIds.length > 0) return correctedIds;

  return rankBottleIds(database, corrected, hasBrandAndMostTerms(corrected), options);
}
