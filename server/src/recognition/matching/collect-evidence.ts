import { max, sort, sum } from "d3-array";
import type { CatalogIndex } from "./catalog-index";
import type { MatchedLine } from "./find-words";
import { parseAge, parseProof, parseSize } from "./parse-attributes";

/** The log likelihood ratio of a certain word of rarity 1 in the label's largest type. */
const WORD_SCORE = 6;
/** A word a quarter as tall as the largest type keeps 78% of its score. */
const HEIGHT_EXPONENT = 0.18;
/** A word of probability 0.5 keeps 66% of its score. */
const PROBABILITY_EXPONENT = 0.6;
const MIN_LEGIBLE_CONFIDENCE = 0.8;
/** With this many legible characters, a word of the name that was not read is probably absent. */
const FULLY_LEGIBLE_CHARACTER_COUNT = 50;

interface WordEvidence {
  probability: number;
  /** At most 1, for a certain word in the label's largest type. */
  prominence: number;
  /** The log likelihood ratio that the word adds to a product that prints it. */
  score: number;
}

/** What the lines of one label say about its product. */
export interface LabelEvidence {
  words: Map<string, WordEvidence>;
  /** From 0 to 1. */
  legibility: number;
  ageYears: number | null;
  /** Numbers that end a line of words or stand alone, as many labels print the age. */
  bareNumbers: number[];
  proof: number | null;
  sizeMl: number | null;
}

export function isLegible(line: MatchedLine): boolean {
  return line.confidence >= MIN_LEGIBLE_CONFIDENCE;
}

export function collectEvidence(index: CatalogIndex, lines: MatchedLine[]): LabelEvidence {
  const maxHeight = max(lines, (line) => (/[a-z]{3}/i.test(line.text) ? line.height : 0)) ?? 0;
  const words = new Map<string, WordEvidence>();
  for (const line of lines) {
    const relativeHeight = Math.min(1, line.height / maxHeight);
    for (const [word, probability] of line.probabilityByWord) {
      const rarity = index.rarityByWord.get(word) ?? 0;
      const prominence = probability ** PROBABILITY_EXPONENT * relativeHeight ** HEIGHT_EXPONENT;
      if (prominence <= (words.get(word)?.prominence ?? 0)) continue;
      words.set(word, { probability, prominence, score: WORD_SCORE * rarity * prominence });
    }
  }
  const legibleLines = sort(lines.filter(isLegible), (line) => line.y);
  const text = legibleLines.map((line) => line.text).join("\n");
  const characterCount = sum(legibleLines, (line) => line.text.length);
  return {
    words,
    legibility: Math.min(1, characterCount / FULLY_LEGIBLE_CHARACTER_COUNT),
    ageYears: parseAge(text),
    bareNumbers: text.match(/(?<=^[a-z' ]*)[12]\d$/gim)?.map(Number) ?? [],
    proof: parseProof(text),
    sizeMl: parseSize(text),
  };
}
