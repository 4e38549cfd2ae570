import { max, sort, sum } from "d3-array";
import { normalizeName } from "../../catalog/normalize-name";
import { isLegible } from "./collect-evidence";
import type { MatchedLine } from "./find-words";
import { removeRereadLines } from "./group-lines";
import { BOILERPLATE_WORDS } from "./label-vocabulary";

const MAX_TITLE_LINE_COUNT = 3;
const MIN_TITLE_HEIGHT_RATIO = 0.45;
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

/** Joins a label's largest lines in title case, as a name that a user would type. */
export function formatLabelText(labelLines: MatchedLine[]): string {
  const lines = removeRereadLines(labelLines);
  const readableLines = lines.some(isLegible) ? lines.filter(isLegible) : lines;
  const minHeight = MIN_TITLE_HEIGHT_RATIO * (max(readableLines, (line) => line.height) ?? 0);
  const linesByText = new Map(
    sort(readableLines, (line) => line.height).map((line) => [normalizeName(line.text), line]),
  );
  const titleLines = sort(linesByText.values(), (line) => -line.height)
    .filter((line) => line.height >= minHeight && line.text.length > 1)
    .slice(0, MAX_TITLE_LINE_COUNT);
  return sort(titleLines, (line) => line.y)
    .map((line) => line.text.replace(/^\W+|\W+$/g, ""))
    .join(" ")
    .replace(/(?<=[a-z]{2})(?=[A-Z])/g, " ")
    .toLowerCase()
    .replace(/(?<![\w'])[a-z]/g, (letter) => letter.toUpperCase());
}
