import { sql, type RawBuilder } from "kysely";
import { isNumber } from "../normalize-name";
import { NUMBER_WORDS } from "../vocabulary";
import type { ParsedQuery, SearchTerm } from "./parse-query";
import { formatAllForms, formatAnyOf, hasWords } from "./text-query";

// Conditions on the `bottles` table.

export function hasEveryTerm({ terms }: ParsedQuery): RawBuilder<boolean> {
  const requiredTerms = terms.filter((term) => term.kind !== "optional");
  return hasWords("searchWords", requiredTerms.map(formatAllForms).join(" & "));
}

export function startsWithBrand({ terms }: ParsedQuery): RawBuilder<boolean> {
  const firstTerm = terms.find(({ kind }) => kind === "distinctive" || kind === "common");
  return firstTerm ? hasWords("brandWords", formatAllForms(firstTerm)) : sql`false`;
}

/** Keeps "Eagle Rare 17" from finding the 10 year old. */
function hasNoOtherNumber(terms: SearchTerm[]): RawBuilder<boolean> {
  const numberTerms = terms.filter(
    // At the start, a spelled number is part of a brand: "Four Roses".
    ({ kind, word }, index) =>
      kind !== "optional" && (isNumber(word) || (index > 0 && NUMBER_WORDS.has(word))),
  );
  if (numberTerms.length === 0) return sql`true`;
  const hasNumber = hasWords("searchWords", formatAnyOf(numberTerms.map(formatAllForms)));
  return sql`(${hasNumber} or name !~ '[0-9]')`;
}

/**
 * For a query with words that no name has, such as a batch code. A result needs a word of its
 * brand and most of the distinctive terms, or a whole bundled brand and a third of them.
 */
export function hasBrandAndMostTerms({ terms, brandKeys }: ParsedQuery): RawBuilder<boolean> {
  const textQueries = terms.filter((term) => term.kind === "distinctive").map(formatAllForms);
  if (textQueries.length === 0) return sql`false`;
  const matches = textQueries.map((textQuery) => sql`${hasWords("searchWords", textQuery)}::int`);
  const majorityCount = Math.floor(textQueries.length / 2) + 1;
  const thirdCount = Math.ceil(textQueries.length / 3);
  return sql`(
    ${hasWords("brandWords", formatAnyOf(textQueries))}
    and ${sql.join(matches, sql` + `)} >=
      case when source = 'bundled' and brand_key = any(${brandKeys})
        then ${thirdCount}::int else ${majorityCount}::int end
    and ${hasNoOtherNumber(terms)}
  )`;
}
