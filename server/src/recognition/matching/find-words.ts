import { sort, sum } from "d3-array";
import { tokenizeName } from "../../catalog/normalize-name";
import { STANDARD_SPELLINGS } from "../../catalog/vocabulary";
import type { TextRegion } from "../geometry";
import type { TextLine } from "../ocr/ocr-engine";
import { alignTerm, scoreFrames, type Alignment, type FrameScores } from "./align-term";
import { AGES_BY_WORD } from "./label-vocabulary";
import { correctDigits } from "./parse-attributes";
import { findSimilarTerms, type TermIndex } from "./term-index";

/** The log odds that a word in a photo is a given term of frequency 1. */
const TERM_PRIOR = -6;
const MIN_TERM_SCORE = -4;
/** A truncated term is evidence of a word only if some of that word is in the line. */
const MIN_VISIBLE_WORD_SCORE = -1;
const MIN_WORD_PROBABILITY = 0.03;
const LIKELY_WORD_PROBABILITY = 0.5;
/** In "Crafted from four select bourbons", "select" says little about the product's name. */
const SENTENCE_WORD_WEIGHT = 0.2;
const MIN_SENTENCE_LENGTH = 18;
/** Excludes prices, dates, percentages and sizes. */
const PLAIN_NUMBER_PATTERN = /(?<![\d,$/-]|\d\.)[1-9]\d{0,3}(?![\d%/-]|[.,]\d| ?[mc]l)/gi;

/** A line with the catalog words that it may hold. */
export interface MatchedLine extends TextRegion {
  text: string;
  confidence: number;
  hasRaisedCents: boolean;
  /** Also holds adjacent words, as in "single barrel". */
  probabilityByWord: Map<string, number>;
}

interface TermMatch extends Alignment {
  words: string[];
}

/** Sums, for each match, the odds of all non-overlapping sequences of the matches before it. */
function sumContextOdds(orderedMatches: TermMatch[]): Map<TermMatch, number> {
  const oddsByMatch = new Map<TermMatch, number>();
  for (const match of orderedMatches) {
    let contextOdds = 1;
    for (const [other, odds] of oddsByMatch) {
      const isDisjoint = other.endFrame <= match.startFrame || match.endFrame <= other.startFrame;
      if (isDisjoint) contextOdds += odds * Math.exp(other.score);
    }
    oddsByMatch.set(match, contextOdds);
  }
  return oddsByMatch;
}

/**
 * The forward-backward algorithm. Terms compete for the same frames, so "SINGLE BARREL" leaves
 * little probability for the brand Barrell.
 */
function computePosteriors(matches: TermMatch[]): [TermMatch, number][] {
  const leftToRight = sort(matches, (match) => match.startFrame);
  const rightOdds = sumContextOdds(leftToRight.toReversed());
  const leftOdds = [...sumContextOdds(leftToRight)];
  const totalOdds = 1 + sum(leftOdds, ([match, odds]) => odds * Math.exp(match.score));
  return leftOdds.map(([match, odds]) => [
    match,
    (odds * Math.exp(match.score) * (rightOdds.get(match) ?? 0)) / totalOdds,
  ]);
}

function isSentence(text: string): boolean {
  return text.length >= MIN_SENTENCE_LENGTH && /[a-z]{4}/.test(text);
}

/** Numbers and shelf-tag abbreviations, which are too short to match approximately. */
function listExactWords(text: string): string[] {
  const spellings = tokenizeName(text).map(
    (token) => STANDARD_SPELLINGS.get(token) ?? AGES_BY_WORD.get(token) ?? "",
  );
  return [...(text.match(PLAIN_NUMBER_PATTERN) ?? []), ...tokenizeName(spellings.join(" "))];
}

function findTermMatches(index: TermIndex, frameScores: FrameScores, text: string): TermMatch[] {
  return findSimilarTerms(index, tokenizeName(text))
    .map((term) => {
      const { score, startFrame, endFrame } = alignTerm(frameScores, term.text);
      const prior = TERM_PRIOR + Math.log(term.frequency);
      return { words: term.words, score: score + prior, startFrame, endFrame };
    })
    .filter((match) => match.score > MIN_TERM_SCORE);
}

export function hasAnyWord({ probabilityByWord }: MatchedLine, words: Iterable<string>): boolean {
  return [...words].some((word) => (probabilityByWord.get(word) ?? 0) > LIKELY_WORD_PROBABILITY);
}

export function findWords(index: TermIndex, line: TextLine): MatchedLine {
  const text = correctDigits(line.text);
  const frameScores = scoreFrames(line);
  const scoreText = (termText: string): number => alignTerm(frameScores, termText).score;
  const matches = findTermMatches(index, frameScores, text);

  const probabilityByWord = new Map<string, number>();
  const getProbability = (word: string): number => probabilityByWord.get(word) ?? 0;
  const addProbability = (word: string, probability: number): void => {
    probabilityByWord.set(word, Math.min(1, getProbability(word) + probability));
  };
  for (const [{ words }, posterior] of computePosteriors(matches)) {
    if (posterior < MIN_WORD_PROBABILITY) continue;
    const weight = words.length === 1 && isSentence(text) ? SENTENCE_WORD_WEIGHT : 1;
    for (const word of new Set(words)) {
      if (scoreText(word) > MIN_VISIBLE_WORD_SCORE) addProbability(word, weight * posterior);
    }
  }
  for (const { words } of matches) {
    const probability = Math.min(...words.map(getProbability));
    if (words.length !== 2 || probability === 0) continue;
    const hasBothWords = scoreText(words.join("")) > Math.max(...words.map(scoreText));
    if (hasBothWords) addProbability(words.join(" "), probability);
  }
  for (const word of new Set(listExactWords(text))) addProbability(word, line.confidence ** 2);
  return { ...line, text, probabilityByWord };
}
