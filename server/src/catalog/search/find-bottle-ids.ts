import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/connect";
import type { BottleCategory } from "../categories";
import { correctTypos } from "./correct-typos";
import { hasBrandAndMostTerms, hasEveryTerm, startsWithBrand } from "./filters";
import { parseQuery, type ParsedQuery } from "./parse-query";
import { computeRelevance } from "./relevance";

interface SearchOptions {
  category?: BottleCategory;
  limit: number;
}

interface Match {
  id: string;
  /** False for a long-tail name that only happens to contain the words, as a typo's may. */
  isStrong: boolean;
}

/** A merged bottle's row stands for the bottle that it was merged into. */
async function rankMatches(
  database: Database,
  query: ParsedQuery,
  filter: RawBuilder<boolean>,
  { category, limit }: SearchOptions,
): Promise<Match[]> {
  const hasCategory = sql`${category} = coalesce(
    (select target.category from bottles as target where target.id = bottles.merged_into), category
  )`;
  const { rows } = await sql<Match>`
    select coalesce(merged_into, id) as id,
      bool_or(source = 'bundled' or ${startsWithBrand(query)}) as is_strong
    from bottles
    where ${filter} and ${category ? hasCategory : sql`true`}
    group by 1
    order by max(${computeRelevance(query)}) desc, min(name), min(size_ml), 1
    limit ${limit}
  `.execute(database);
  return rows;
}

async function rankInexactMatches(
  database: Database,
  typedQuery: ParsedQuery,
  options: SearchOptions,
): Promise<Match[]> {
  const query = await correctTypos(database, typedQuery);
  const matches = await rankMatches(database, query, hasEveryTerm(query), options);
  if (matches.length > 0) return matches;
  return rankMatches(database, query, hasBrandAndMostTerms(query), options);
}

/**
 * The ids of the bottles that `text` describes, best first. Each pass is more tolerant than the
 * one before, and runs only if that one found no strong match.
 */
export async function findBottleIds(
  database: Database,
  text: string,
  options: SearchOptions,
): Promise<string[]> {
  const query = parseQuery(text);
  if (query.terms.length === 0) return [];
  const exactMatches = await rankMatches(database, query, hasEveryTerm(query), options);
  const matches = exactMatches[0]?.isStrong
    ? exactMatches
    : await rankInexactMatches(database, query, options);
  return matches.map((match) => match.id);
}
