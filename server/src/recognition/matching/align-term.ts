import { SYMBOLS, type DecodedText } from "../ocr/decode-frames";

// Scores are natural logarithms of likelihood ratios against arbitrary text.
/** An arbitrary character agrees with a given one about once in ten times. */
const CHARACTER_SCORE = 2.3;
/** The model is overconfident on script fonts, so no symbol is ruled out entirely. */
const MIN_SYMBOL_PROBABILITY = 0.001;
/** For a term that starts or ends in the middle of a word. */
const MID_WORD_PENALTY = 2.5;
/** For a term that continues past the line's end: around the bottle, or behind its neighbor. */
const TRUNCATION_PENALTY = 1;
const TRUNCATED_CHARACTER_PENALTY = 0.6;
/** Keeps an alignment from extending over the blank frames after its last character. */
const MIN_SCORE_GAIN = 0.01;
/** A character whose word or number continues with the next character. */
const CONTINUED_CHARACTER_PATTERN =
  /[A-Z](?=[A-Za-z])|[a-z](?=[a-z])|\d(?=\.?\d|%)|(?<=\d)\.(?=\d)/g;

export interface FrameScores {
  symbolScores: Float32Array;
  /** The score of starting or ending a term just before each frame. */
  boundaryScores: Float32Array;
}

export interface Alignment {
  score: number;
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
}

export function scoreFrames({
  text,
  characterFrames,
  symbolProbabilities,
}: DecodedText): FrameScores {
  const boundaryScores = new Float32Array(symbolProbabilities.length / SYMBOLS.length + 1);
  for (const { index } of text.matchAll(CONTINUED_CHARACTER_PATTERN)) {
    const [frame = 0, nextFrame = 0] = characterFrames.slice(index);
    const isInNumber = /[\d.]/.test(text.charAt(index));
    boundaryScores.fill(isInNumber ? -Infinity : -MID_WORD_PENALTY, frame + 1, nextFrame + 1);
  }
  const symbolScores = symbolProbabilities.map((value) => Math.log(value + MIN_SYMBOL_PROBABILITY));
  return { symbolScores, boundaryScores };
}

function scoreTruncation(missingCount: number): number {
  return -TRUNCATION_PENALTY - TRUNCATED_CHARACTER_PENALTY * missingCount;
}

/**
 * Finds the frames that most probably spell `text`, by the Viterbi algorithm. Unlike an edit
 * distance, it knows which wrong letters were close calls.
 * State 2i emits character i, and state 2i + 1 the blanks after it.
 */
export function alignTerm({ symbolScores, boundaryScores }: FrameScores, text: string): Alignment {
  const frameCount = boundaryScores.length - 1;
  const symbols = [...text].flatMap((character) => [SYMBOLS.indexOf(character), 0]);
  const canTruncate = !/\d/.test(text);
  const scores = symbols.map((_, state) =>
    canTruncate && state % 2 === 1 ? scoreTruncation((state + 1) / 2) : -Infinity,
  );
  const startFrames = symbols.map(() => 0);
  let best: Alignment = { score: -Infinity, startFrame: 0, endFrame: frameCount };

  for (let frame = 0; frame < frameCount; frame++) {
    // Descending, so that each state reads its predecessors' values of the previous frame.
    for (let state = symbols.length - 1; state >= 0; state--) {
      const isCharacter = state % 2 === 0;
      const canSkipBlank = isCharacter && state >= 2 && symbols[state] !== symbols[state - 2];
      const source =
        canSkipBlank && (scores[state - 2] ?? 0) > (scores[state - 1] ?? 0) ? state - 2 : state - 1;
      const sourceScore = (state === 0 ? boundaryScores[frame] : scores[source]) ?? 0;
      const entryScore = sourceScore + (isCharacter ? CHARACTER_SCORE : 0);
      let score = scores[state] ?? 0;
      if (entryScore >= score) {
        score = entryScore;
        startFrames[state] = state === 0 ? frame : (startFrames[source] ?? 0);
      }
      score += symbolScores[frame * SYMBOLS.length + (symbols[state] ?? 0)] ?? 0;
      scores[state] = score;

      const missingCount = text.length - 1 - Math.floor(state / 2);
      if (missingCount > 0 && !(canTruncate && frame === frameCount - 1)) continue;
      score += missingCount > 0 ? scoreTruncation(missingCount) : (boundaryScores[frame + 1] ?? 0);
      if (score > best.score + MIN_SCORE_GAIN) {
        best = { score, startFrame: startFrames[state] ?? 0, endFrame: frame + 1 };
      }
    }
  }
  return best;
}
