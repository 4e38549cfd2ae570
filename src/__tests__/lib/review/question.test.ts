import type { Bottle } from "@/lib/api/generated";
import { getBottleFormValues, getChoices, getQuestion } from "@/lib/review/question";

import { createBottle } from "../../support/factories";
import {
  BUFFALO_TRACE,
  createDetection,
  WELLER_ANTIQUE,
  WELLER_FULL_PROOF,
} from "../../support/review-factories";

function getQuestionTexts(candidates: Bottle[]) {
  const { title, answers } = getQuestion({ label: "Copper Hollow", candidates });
  return [title, ...answers.map(({ label }) => label)];
}

test("names a shared brand once", () => {
  expect(getQuestionTexts([WELLER_ANTIQUE, WELLER_FULL_PROOF])).toEqual([
    "Which Weller is this?",
    "Antique 107",
    "Full Proof",
  ]);
});

test("gives the full names of candidates from different brands", () => {
  expect(getQuestionTexts([WELLER_ANTIQUE, BUFFALO_TRACE])).toEqual([
    "Which bottle is this?",
    "Weller Antique 107",
    "Buffalo Trace",
  ]);
});

test("tells two sizes of a product apart", () => {
  const largeBottle = createBottle({ name: "Buffalo Trace", brand: "Buffalo Trace", sizeMl: 1750 });

  expect(getQuestionTexts([BUFFALO_TRACE, largeBottle])).toEqual([
    "Which Buffalo Trace is this?",
    "Buffalo Trace · 750\u00A0mL",
    "Buffalo Trace · 1.75\u00A0L",
  ]);
});

test("asks yes or no about a single candidate", () => {
  expect(getQuestionTexts([BUFFALO_TRACE])).toEqual(["Is this Buffalo Trace?", "Yes"]);
});

test("quotes a label without candidates", () => {
  expect(getQuestionTexts([])).toEqual(["“Copper Hollow”"]);
});

test("fills Create bottle from a label that is printed in capitals", () => {
  const detection = createDetection({ label: "COOPER'S HOLLOW XO", proof: 92.4 });

  expect(getBottleFormValues(detection)).toEqual({
    name: "Cooper's Hollow XO",
    brand: "",
    proof: "92.4",
  });
});

test("cuts a long label to the 100 characters of a bottle name", () => {
  expect(getBottleFormValues(createDetection({ label: "word ".repeat(40) })).name).toHaveLength(
    100,
  );
});

test("offers the other candidates to correct a match", () => {
  const detection = createDetection({ candidates: [WELLER_ANTIQUE, WELLER_FULL_PROOF] });

  expect(getChoices(detection, WELLER_ANTIQUE)).toEqual([
    { label: "Weller Full Proof", bottle: WELLER_FULL_PROOF },
  ]);
});
