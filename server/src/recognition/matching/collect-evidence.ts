import { max, sum } from "d3-array";
import type { MatchedLine } from "./find-words";
import { parseAge, parseProof, parseSizeMl } from "./parse-attributes";

const MIN_LEGIBLE_CONFIDENCE = 0.85;
/** With this many legible characters, a word of the name that was not read is probably absent. */
const FULLY_LEGIBLE_CHARACTER_COUNT = 50;

export interface WordEvidence {
  probability: number;
  /** The height of the word's line, as a fraction of the label's tallest line. */
  relativeHeight: number;
}

/** What the lines of one label say about its product. */
export interface LabelEvidence {
  words: Map<string, WordEvidence>;
  /** From 0 to 1. */
  legibility: number;
  ageYears: number | null;
  proof: number | null;
  sizeMl: number | null;
}

export function isLegible(line: MatchedLine): boolean {
  return line.confidence >= MIN_LEGIBLE_CONFIDENCE;
}

export function collectEvidence(lines: MatchedLine[]): LabelEvidence {
  const maxHeight = max(lines, (line) => (line.text.length > 2 ? line.height : 0)) ?? 0;
  const words = new Map<string, WordEvidence>();
  for (const line of lines) {
    const relativeHeight = Math.min(1, line.height / maxHeight);
    for (const [word, probability] of line.probabilityByWord) {
      const known = words.get(word);
      if (
        known &&
        known.probability * known.relativeHeight ** 0.3 >= probability * relativeHeight ** 0.3
      )
        continue;
      words.set(word, { probability, relativeHeight });
    }
  }
  const legibleLines = lines.filter(isLegible).sort((first, second) => first.y - second.y);
  const text = legibleLines.map((line) => line.text).join("\n");
  const characterCount = sum(legibleLines, (line) => line.text.length);
  return {
    words,
    legibility: Math.min(1, characterCount / FULLY_LEGIBLE_CHARACTER_COUNT),
    ageYears: parseAge(text),
    proof: parseProof(text),
    sizeMl: parseSizeMl(text),
  };
}
