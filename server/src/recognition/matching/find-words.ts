import { sort } from "d3-array";
import { tokenizeName } from "../../catalog/normalize-name";
import type { TextLine } from "../ocr/ocr-engine";
import { alignTerm, scoreFrames, type Alignment } from "./align-term";
import { findSimilarTerms, type TermIndex } from "./term-index";

/** The log odds that a word in a photo is a given term that one product prints. */
const TERM_PRIOR = -7;
const MIN_LOG_ODDS = -3;
const MIN_WORD_PROBABILITY = 0.05;

/** A line with the catalog words that it may hold. */
export interface MatchedLine extends TextLine {
  probabilityByWord: Map<string, number>;
}

/** Forward-backward over all ways to cover a line with alignments that do not overlap. */
function computePosteriors(alignments: Alignment[]): number[] {
  const accumulateOdds = (
    orderedAlignments: Alignment[],
    isCompatible: (earlier: Alignment, alignment: Alignment) => boolean,
  ): Map<Alignment, number> => {
    const oddsByAlignment = new Map<Alignment, number>();
    for (const alignment of orderedAlignments) {
      let contextOdds = 1;
      for (const [earlier, odds] of oddsByAlignment) {
        if (isCompatible(earlier, alignment)) contextOdds += odds;
      }
      oddsByAlignment.set(alignment, contextOdds * Math.exp(alignment.score));
    }
    return oddsByAlignment;
  };
  const leftToRight = sort(alignments, (alignment) => alignment.startFrame);
  const forward = accumulateOdds(leftToRight, (left, right) => left.endFrame <= right.startFrame);
  const backward = accumulateOdds(
    leftToRight.toReversed(),
    (right, left) => left.endFrame <= right.startFrame,
  );
  const totalOdds = [...forward.values()].reduce((total, odds) => total + odds, 1);
  return alignments.map(
    (alignment) =>
      ((forward.get(alignment) ?? 0) * (backward.get(alignment) ?? 0)) /
      Math.exp(alignment.score) /
      totalOdds,
  );
}

/** Terms compete for the same frames, so "SINGLE BARREL" leaves little for the brand Barrell. */
export function findWords(index: TermIndex, line: TextLine): MatchedLine {
  const tokens = tokenizeName(line.text);
  const frameScores = scoreFrames(line);
  const matches = findSimilarTerms(index, tokens)
    .map(({ text, words, frequency }) => {
      const alignment = alignTerm(frameScores, text);
      return { ...alignment, words, score: alignment.score + TERM_PRIOR + Math.log(frequency) };
    })
    .filter((match) => match.score > MIN_LOG_ODDS);

  const posteriors = computePosteriors(matches);
  const probabilityByWord = new Map<string, number>();
  matches.forEach(({ words }, matchIndex) => {
    const posterior = posteriors[matchIndex] ?? 0;
    if (posterior < 0.002) return;
    // A truncated term must not vouch for a word that lies wholly outside the line.
    for (const word of words.filter(
      (word, wordIndex) =>
        words.length === 1 ||
        (wordIndex > 0 && wordIndex < words.length - 1) ||
        alignTerm(frameScores, word).score > -1,
    )) {
      probabilityByWord.set(word, Math.min(1, (probabilityByWord.get(word) ?? 0) + posterior));
    }
  });
  // An age is too short to beat the prior, and numbers are never matched approximately.
  for (const [number] of line.text.matchAll(/(?<![\d.,$/-])\d{1,4}(?![\d%/-]|[.,]\d| ?[mc]l)/gi)) {
    probabilityByWord.set(
      number,
      Math.max(probabilityByWord.get(number) ?? 0, line.confidence ** 2),
    );
  }
  return {
    ...line,
    probabilityByWord: new Map(
      [...probabilityByWord].filter(([, probability]) => probability >= MIN_WORD_PROBABILITY),
    ),
  };
}
