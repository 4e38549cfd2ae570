/** What matching distinguishes. Index 0 stands for the CTC blank, spaces and punctuation. */
export const SYMBOLS = "_abcdefghijklmnopqrstuvwxyz0123456789";

export interface DecodedText {
  /** The most probable reading. */
  text: string;
  /** The mean probability of the characters of `text`. */
  confidence: number;
  /** The frame at which each character of `text` starts. */
  characterFrames: number[];
  /** For each frame from left to right, the probability of each of `SYMBOLS`. */
  symbolProbabilities: Float32Array;
}

interface Alphabet {
  classCount: number;
  /** The model's classes that print as ASCII. Most of the others are Chinese. */
  classes: { classIndex: number; character: string; symbolIndex: number }[];
}

/** Ranks readings of the same text. Cubing makes a certain reading outrank a longer, garbled one. */
export function scoreReading({
  text,
  confidence,
}: Pick<DecodedText, "text" | "confidence">): number {
  return text.length * confidence ** 3;
}

/** Class 0 is the CTC blank, then come the dictionary's lines, then the space. */
export function parseAlphabet(dictionary: string): Alphabet {
  const characters = ["", ...dictionary.replace(/\n$/, "").split("\n"), " "];
  const classes = characters.flatMap((original, classIndex) => {
    const character = original.normalize("NFKD").replace(/\p{M}/gu, "").replace(/[‘’]/, "'");
    if (!/^[ -~]?$/.test(character)) return [];
    const symbolIndex = Math.max(0, SYMBOLS.indexOf(character.toLowerCase()));
    return [{ classIndex, character, symbolIndex }];
  });
  return { classCount: characters.length, classes };
}

/** Greedy CTC decoding of the recognition model's output. */
export function decodeFrames(output: Float32Array, { classCount, classes }: Alphabet): DecodedText {
  const frameCount = output.length / classCount;
  const symbolProbabilities = new Float32Array(frameCount * SYMBOLS.length);
  const characterFrames: number[] = [];
  let text = "";
  let probabilitySum = 0;
  let previousCharacter = "";

  for (let frame = 0; frame < frameCount; frame++) {
    let bestCharacter = "";
    let bestProbability = 0;
    for (const { classIndex, character, symbolIndex } of classes) {
      const probability = output[frame * classCount + classIndex] ?? 0;
      const index = frame * SYMBOLS.length + symbolIndex;
      symbolProbabilities[index] = (symbolProbabilities[index] ?? 0) + probability;
      if (probability <= bestProbability) continue;
      bestCharacter = character;
      bestProbability = probability;
    }
    const isLeadingSpace = text === "" && bestCharacter === " ";
    if (bestCharacter !== "" && bestCharacter !== previousCharacter && !isLeadingSpace) {
      text += bestCharacter;
      // Doubt between "s" and "S" does not make the letter less certain.
      const symbolIndex = SYMBOLS.indexOf(bestCharacter.toLowerCase());
      probabilitySum +=
        symbolIndex > 0
          ? (symbolProbabilities[frame * SYMBOLS.length + symbolIndex] ?? 0)
          : bestProbability;
      characterFrames.push(frame);
    }
    previousCharacter = bestCharacter;
  }
  const confidence = probabilitySum / Math.max(1, text.length);
  text = text.trimEnd();
  return {
    text,
    confidence,
    characterFrames: characterFrames.slice(0, text.length),
    symbolProbabilities,
  };
}
