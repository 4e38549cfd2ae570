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
/** Fractional, because a known word accounts for its letters in proportion to its probability. */
const MIN_TITLE_LETTER_COUNT = 3.5;
const MIN_LITERAL_CONFIDENCE = 0.95;
/** Shorter boilerplate, such as "the", occurs inside names. */
const MIN_WORD_LENGTH = 4;
const LONG_BOILERPLATE_WORDS = [...BOILERPLATE_WORDS].filter(
  (word) => word.length >= MIN_WORD_LENGTH,
);
const NAME_SEPARATOR_PATTERN = new RegExp(`${LONG_BOILERPLATE_WORDS.join("|")}|[^a-z]`);

/** Whether the line is legible and says more than boilerplate and `knownWords`. */
function isTitleLine(line: MatchedLine, knownWords: string[] = []): boolean {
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

/** A certain reading is compared literally, because a brand can resemble a boilerplate word. */
export function isBrandLine(line: MatchedLine): boolean {
  const isName = (fragment: string): boolean =>
    fragment.length >= MIN_WORD_LENGTH &&
    !LONG_BOILERPLATE_WORDS.some((word) => word.includes(fragment));
  const fragments = line.text.toLowerCase().split(NAME_SEPARATOR_PATTERN);
  return isTitleLine(line) || (line.confidence >= MIN_LITERAL_CONFIDENCE && fragments.some(isName));
}

function isNameLine(line: MatchedLine): boolean {
  const text = normalizeName(line.text);
  const isShortNamePart = SPIRIT_WORDS.has(text) || /^(rye|\d{2,3}|\d+ years?)$/.test(text);
  return isBrandLine(line) || (isLegible(line) && isShortNamePart);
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
