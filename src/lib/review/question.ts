import type { Bottle, Detection } from "@/lib/api/generated";
import { zBottleName } from "@/lib/api/generated/zod.gen";
import { formatSize } from "@/lib/bottle-facts";
import type { BottleFormValues } from "@/lib/bottle-form";
import { joinDetails } from "@/lib/format";

interface Answer {
  label: string;
  bottle: Bottle;
}

interface Question {
  title: string;
  answers: Answer[];
}

/** Labels are mostly printed in capitals: "COPPER HOLLOW XO" -> "Copper Hollow XO". */
function formatLabel(label: string): string {
  return label
    .slice(0, zBottleName.maxLength ?? undefined)
    .replace(/\p{Lu}[\p{Lu}'’]{2,}/gu, (word) => word.charAt(0) + word.slice(1).toLowerCase());
}

function removeBrand({ name, brand }: Bottle): string {
  return name.startsWith(`${brand} `) ? name.slice(brand.length + 1) : name;
}

/** Adds the size where two bottles share a name. */
function getAnswers(
  bottles: Bottle[],
  getName = (bottle: Bottle): string => bottle.name,
): Answer[] {
  return bottles.map((bottle) => {
    const isAmbiguous = bottles.some(({ id, name }) => id !== bottle.id && name === bottle.name);
    const size = isAmbiguous && bottle.sizeMl !== null && formatSize(bottle.sizeMl);
    return { bottle, label: joinDetails([getName(bottle), size]) };
  });
}

/** What Review asks about an uncertain detection. Without candidates, it quotes the label. */
export function getQuestion({
  label,
  candidates,
}: Pick<Detection, "label" | "candidates">): Question {
  const [first, second] = candidates;
  if (!first) return { title: `“${formatLabel(label)}”`, answers: [] };
  if (!second)
    return { title: `Is this ${first.name}?`, answers: [{ label: "Yes", bottle: first }] };
  if (candidates.every(({ brand }) => brand === first.brand)) {
    return { title: `Which ${first.brand} is this?`, answers: getAnswers(candidates, removeBrand) };
  }
  return { title: "Which bottle is this?", answers: getAnswers(candidates) };
}

/** The one-tap bottles for an item: a question's answers, or the alternatives to its `bottle`. */
export function getChoices(detection: Detection | null, bottle: Bottle | null): Answer[] {
  if (!detection) return [];
  if (!bottle) return getQuestion(detection).answers;
  return getAnswers(detection.candidates).filter((answer) => answer.bottle.id !== bottle.id);
}

/** What Create bottle starts with, for a label that is not in the catalog. */
export function getBottleFormValues({ label, brand, proof }: Detection): Partial<BottleFormValues> {
  return { name: formatLabel(label), brand: brand ?? "", proof: proof?.toString() ?? "" };
}
