import { extractSize } from "../../catalog/sizes";
import { AGES_BY_WORD } from "./label-vocabulary";

const MIN_PROOF = 30;
const MAX_PROOF = 190;
const AGE = String.raw`[1-9]\d?|${[...AGES_BY_WORD.keys()].join("|")}`;
const AGE_PATTERN = new RegExp(
  String.raw`(?<![\d.])(${AGE})[\s-]*(?:year|yr)|aged\s*([1-9]\d?)(?![\d.%])`,
);

/** Turns an O or l that stands in a number into a digit, and a 0 in a word into a letter. */
export function correctDigits(text: string): string {
  return text
    .replace(/(?<=[a-z]{2})0+(?=[a-z])/gi, (zeros) => "O".repeat(zeros.length))
    .replace(/(?<=\d\.?)o(?=[\d.%]|\b|y|pr|ml)/gi, "0")
    .replace(/(?<=\d)[li](?= ?y)|\b[li](?=\d ?y)/gi, "1");
}

export function parseAge(text: string): number | null {
  const match = AGE_PATTERN.exec(text.toLowerCase().replace(/twenty[\s-]/g, "twenty"));
  const age = match?.[1] ?? match?.[2];
  return age === undefined ? null : Number(AGES_BY_WORD.get(age) ?? age);
}

/** Needs a number: "handle" is prose on a label. A leading "50 mL" may be the end of "750 mL". */
export function parseSize(text: string): number | null {
  const sizeLines = text.split("\n").filter((line) => /\d/.test(line) && !/^50 ?ml/i.test(line));
  return extractSize(sizeLines.join("\n")).sizeMl;
}

/** Reads a stated proof, or else doubles the alcohol by volume. */
export function parseProof(text: string): number | null {
  const proof = /(?<![\d.])(\d{2,3}(?:\.\d)?) ?proo/i.exec(text)?.[1];
  const percentage = /(?<!\d\.?)(\d{2}(?:\.\d\d?)?) ?% ?(?:alc|vol|abv)/i.exec(text)?.[1];
  const values = [Number(proof), 2 * Number(percentage)];
  return values.find((value) => value >= MIN_PROOF && value <= MAX_PROOF) ?? null;
}
