import { sql, type RawBuilder } from "kysely";
import { STANDARD_SIZE_ML } from "../sizes";
import type { ParsedQuery, SearchTerm } from "./parse-query";
import { formatAllForms, formatAnyOf, formatTypedForms, hasWords } from "./text-query";

/** A matched term outweighs the bottle's source, which outweighs how the term was matched. */
const POINTS = {
  wholeWord: 22,
  prefix: 20,
  alternative: 18,
  fact: 16,
  initial: 4,
  stopWord: 0.5,

  requestedSize: 10.5,
  bundled: 10,
  otherSize: -10,

  wholeName: 6,
  brandFirst: 5,
  flagship: 3,
  allocatedFlagship: 4,
  perNameCharacter: -0.05,
};

/** The points of the first case whose condition holds, or 0. */
function scoreFirstCase(...cases: [RawBuilder<unknown>, number][]): RawBuilder<number> {
  const branches = cases.map(
    ([condition, points]) => sql`when ${condition} then ${sql.lit(points)}`,
  );
  return sql`case ${sql.join(branches, sql` `)} else 0::real end`;
}

function scoreTerm(term: SearchTerm): RawBuilder<number> {
  const hasPrefix = hasWords("nameWords", formatTypedForms(term));
  const hasFact = hasWords("searchWords", formatAllForms(term));
  if (term.kind === "spirit") return scoreFirstCase([hasFact, POINTS.fact]);
  if (term.kind === "optional") {
    return scoreFirstCase([hasPrefix, term.word.length === 1 ? POINTS.initial : POINTS.stopWord]);
  }
  return scoreFirstCase(
    [hasWords("nameWords", formatAnyOf(term.spellings)), POINTS.wholeWord],
    [hasPrefix, POINTS.prefix],
    [hasWords("nameWords", formatAllForms(term)), POINTS.alternative],
    [hasFact, POINTS.fact],
  );
}

/** How well a row of `bottles` answers the query; higher is better. */
export function computeRelevance({ terms, sizeMl, wordsKey }: ParsedQuery): RawBuilder<number> {
  const firstTerms = terms.filter((term) => term.kind !== "optional").slice(0, 1);
  const scores = [
    ...terms.map(scoreTerm),
    ...firstTerms.map((term) =>
      scoreFirstCase([hasWords("brandWords", formatAllForms(term)), POINTS.brandFirst]),
    ),
    scoreFirstCase(
      [sql`size_ml = ${sizeMl} and size_ml <> ${STANDARD_SIZE_ML}`, POINTS.requestedSize],
      [sql`source = 'bundled'`, POINTS.bundled],
      [sql`size_ml <> ${STANDARD_SIZE_ML}`, POINTS.otherSize],
    ),
    scoreFirstCase([
      sql`product_key = ${wordsKey} or ${wordsKey} = any(nickname_keys)`,
      POINTS.wholeName,
    ]),
    scoreFirstCase(
      [sql`is_flagship and is_allocated`, POINTS.allocatedFlagship],
      [sql`is_flagship`, POINTS.flagship],
    ),
    sql`length(product_key) * ${POINTS.perNameCharacter}::real`,
  ];
  return sql`${sql.join(scores, sql` + `)}`;
}
