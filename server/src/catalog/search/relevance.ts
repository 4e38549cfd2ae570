import { pairs } from "d3-array";
import { sql, type RawBuilder } from "kysely";
import { isNumber } from "../normalize-name";
import { STANDARD_SIZE_ML } from "../sizes";
import { startsWithBrand } from "./filters";
import type { ParsedQuery, SearchTerm } from "./parse-query";
import { formatAllForms, formatAnyOf, formatTypedForms, hasWords } from "./text-query";

const MAX_SHORT_WORD_LENGTH = 2;

/** A matched term outweighs the bottle's source, which outweighs how the term was matched. */
const POINTS = {
  wholeWord: 22,
  prefix: 20,
  shortPrefix: 12,
  alternative: 18,
  outsideName: 16,
  // Lacking "single malt" must cost less than lacking the age.
  missingCommonWord: 12,
  whiskey: 8,
  initial: 4,
  optionalWord: 0.5,
  adjacentWords: 4,

  requestedSize: 10.5,
  bundled: 10,
  otherSize: -10,

  wholeNickname: 16,
  wholeName: 6,
  wholeBrand: 7,
  brandFirst: 5,

  allocatedFlagship: 4,
  flagship: 3,
  wellKnown: 0.7,
  // Unless the query says so, it means a brand's bourbon and not its rye.
  rye: -1,
  perNameCharacter: -0.1,
};

type Score = RawBuilder<number>;

/** The points of the first case whose condition holds, or 0. */
function scoreFirstCase(...cases: [RawBuilder<unknown>, number][]): Score {
  const branches = cases.map(([condition, points]) => sql`when ${condition} then ${points}::real`);
  return sql`case ${sql.join(branches, sql` `)} else 0 end`;
}

function scoreTerm(term: SearchTerm): Score {
  const isPrefix = hasWords("nameWords", formatTypedForms(term));
  const isAnywhere = hasWords("searchWords", formatAllForms(term));
  if (term.kind === "spirit") return scoreFirstCase([isAnywhere, POINTS.outsideName]);
  // Optional, since a whiskey in the category "other" need not have the word.
  if (term.spellings.includes("whiskey")) return scoreFirstCase([isAnywhere, POINTS.whiskey]);
  if (term.kind === "optional") {
    return scoreFirstCase([
      isPrefix,
      term.word.length === 1 ? POINTS.initial : POINTS.optionalWord,
    ]);
  }
  const isWholeWord = hasWords("nameWords", formatAnyOf(term.spellings));
  if (term.word.length <= MAX_SHORT_WORD_LENGTH) {
    const wholeForms = formatAnyOf([...term.spellings, ...term.alternatives]);
    return scoreFirstCase(
      [isWholeWord, POINTS.wholeWord],
      [hasWords("searchWords", wholeForms), POINTS.outsideName],
      [isPrefix, POINTS.shortPrefix],
    );
  }
  return scoreFirstCase(
    [isWholeWord, POINTS.wholeWord],
    [isPrefix, POINTS.prefix],
    [hasWords("nameWords", formatAllForms(term)), POINTS.alternative],
    [isAnywhere, POINTS.outsideName],
    [sql.lit(term.kind === "common" && !isNumber(term.word)), POINTS.missingCommonWord],
  );
}

function scoreWordOrder({ terms }: ParsedQuery): Score[] {
  return pairs(terms)
    .filter((pair) => pair.every((term) => term.kind !== "spirit" && !isNumber(term.word)))
    .map(([first, second]) => hasWords("searchWords", `${first.word}${second.word}:*`))
    .map((isAdjacent) => scoreFirstCase([isAdjacent, POINTS.adjacentWords]));
}

function scoreWholeName({ wordsKey }: ParsedQuery): Score {
  return scoreFirstCase(
    [sql`${wordsKey} = any(nickname_keys)`, POINTS.wholeNickname],
    [sql`${wordsKey} = product_key`, POINTS.wholeName],
  );
}

function scoreBrand(query: ParsedQuery): Score {
  return scoreFirstCase(
    [sql`brand_key = any(${query.brandKeys})`, POINTS.wholeBrand],
    [startsWithBrand(query), POINTS.brandFirst],
  );
}

/** A bundled bottle has its product's standard size, whatever that is. */
function scoreSize({ sizeMl }: ParsedQuery): Score {
  return scoreFirstCase(
    [sql`size_ml = ${sizeMl} and size_ml <> ${STANDARD_SIZE_ML}`, POINTS.requestedSize],
    [sql`source = 'bundled'`, POINTS.bundled],
    [sql`size_ml <> ${STANDARD_SIZE_ML}`, POINTS.otherSize],
  );
}

function scoreProminence(): Score[] {
  return [
    scoreFirstCase(
      [sql`is_flagship and is_allocated`, POINTS.allocatedFlagship],
      [sql`is_flagship`, POINTS.flagship],
    ),
    scoreFirstCase([sql`nicknames <> '{}' or label_phrases <> '{}'`, POINTS.wellKnown]),
    scoreFirstCase([sql`category = 'rye'`, POINTS.rye]),
    sql`length(product_key) * ${POINTS.perNameCharacter}::real`,
  ];
}

/** How well a row of `bottles` answers the query; higher is better. */
export function computeRelevance(query: ParsedQuery): Score {
  const scores = [
    ...query.terms.map(scoreTerm),
    ...scoreWordOrder(query),
    scoreWholeName(query),
    scoreBrand(query),
    scoreSize(query),
    ...scoreProminence(),
  ];
  return sql`${sql.join(scores, sql` + `)}`;
}
