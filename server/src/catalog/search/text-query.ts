import { sql, type RawBuilder } from "kysely";
import type { SearchTerm } from "./parse-query";

// Lexemes hold only letters, digits and decimal points, so none can be a tsquery operator.

type WordsColumn = "brandWords" | "nameWords" | "searchWords";

export function formatAnyOf(lexemes: string[]): string {
  return `(${[...new Set(lexemes)].join(" | ")})`;
}

/** A tsquery for the term as typed: a whole word or the start of one. */
export function formatTypedForms({ spellings, prefixes }: SearchTerm): string {
  const otherSpellings = spellings.filter(
    (spelling) => !prefixes.some((prefix) => spelling.startsWith(prefix)),
  );
  return formatAnyOf([...prefixes.map((prefix) => `${prefix}:*`), ...otherSpellings]);
}

export function formatAllForms(term: SearchTerm): string {
  return formatAnyOf([formatTypedForms(term), ...term.alternatives]);
}

export function hasWords(column: WordsColumn, textQuery: string): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} @@ ${textQuery}::tsquery)`;
}
