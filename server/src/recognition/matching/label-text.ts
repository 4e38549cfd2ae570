import { max, sort, sum } from "d3-array";
import { normalizeName } from "../../catalog/normalize-name";
import { SPIRIT_WORDS } from "../../catalog/vocabulary";
import { isLegible } from "./collect-evidence";
import type { MatchedLine } from "./find-words";
import { removeRereadLines } from "./group-lines";
import { BOILERPLATE_WORDS } from "./label-vocabulary";

const MAX_NAME_LINE_COUNT = 3;
const MIN_NAME_HEIGHT_RATIO = 0.35;
const MIN_MAIN_TITLE_HEIGHT_RATIO = 0.75;
const MIN_TITLE_CONFIDENCE = 0.88;
const MIN_TITLE_LETTER_COUNT = 3.5;

/** Whether the line is legible and says more than boilerplate and `knownWords`. */
export function isTitleLine(line: MatchedLine, knownWords: string[] = []): boolean {
  const knownLength = sum(line.probabilityByWord, ([word, probability]) =>
    BOILERPLATE_WORDS.has(word) || knownWords.includes(word)
      ? word.length * Math.sqrt(probability)
      : 0,
  );
  const letterCount = line.text.replace(/[^a-z]/gi, "").length;
  return (
    line.confidence >= MIN_TITLE_CONFIDENCE && letterCount - knownLength >= MIN_TITLE_LETTER_COUNT
  );
}

/** Whether the label's largest type spells something other than `knownWords`. */
export function hasOtherTitle(lines: MatchedLine[], knownWords: string[]): boolean {
  const titleLines = lines.filter((line) => isTitleLine(line));
  const minHeight = MIN_MAIN_TITLE_HEIGHT_RATIO * (max(titleLines, (line) => line.height) ?? 0);
  return titleLines.some((line) => line.height >= minHeight && isTitleLine(line, knownWords));
}

function isNameLine(line: MatchedLine): boolean {
  const text = normalizeName(line.text);
  const isShortNamePart = SPIRIT_WORDS.has(text) || /^(rye|\d{2,3}|\d+ years?)$/.test(text);
  return isTitleLine(line) || (isLegible(line) && isShortNamePart);
}

function toTitleCase(text: string): string {
  return text
    .replace(/(?<=[a-z]{2})(?=[A-Z\d])|(?<=\d)(?=[A-Za-z]{3})/g, " ")
    .toLowerCase()
    .replace(/(?<![\w'])[a-z]/g, (letter) => letter.toUpperCase());
}

/** Joins a label's largest lines into a name, as a user would type it. */
export function formatLabelText(labelLines: MatchedLine[]): string {
  const lines = sort(removeRereadLines(labelLines), (line) => -line.height);
  const nameLines = lines.some(isNameLine) ? lines.filter(isNameLine) : lines;
  const minHeight = MIN_NAME_HEIGHT_RATIO * (nameLines[0]?.height ?? 0);
  const texts = nameLines.map((line) => normalizeName(line.text));
  const largestLines = nameLines
    .filter(
      (line, index) =>
        line.height >= minHeight && texts.indexOf(normalizeName(line.text)) === index,
    )
    .slice(0, MAX_NAME_LINE_COUNT);
  return sort(largestLines, (line) => line.y)
    .map((line) => toTitleCase(line.text.replace(/^\W+|\W+$/g, "")))
    .join(" ");
}
