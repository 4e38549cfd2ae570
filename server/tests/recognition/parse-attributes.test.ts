import { expect, test } from "vitest";
import {
  correctDigits,
  parseAge,
  parseProof,
  parseSize,
} from "../../src/recognition/matching/parse-attributes";

test.each([
  ["AGED 12 YEARS", 12],
  ["15YR", 15],
  ["aged\nnine\nyears", 9],
  ["Seventeen Years Old", 17],
  ["Twenty-five years", 25],
  ["OVER 200 YEARS", null],
  ["EST. 1923", null],
])("reads the age in %j as %s", (text, expectedAge) => {
  expect(parseAge(text)).toBe(expectedAge);
});

test.each([
  ["45.2%ALC/VOL(90.4PROOF)", 90.4],
  ["107 Proof", 107],
  ["alc.45%vol", 90],
  ["100% AGAVE", null],
  ["FULL PROOF", null],
])("reads the proof in %j as %s", (text, expectedProof) => {
  expect(parseProof(text)).toBe(expectedProof);
});

test.each([
  ["AGED1OYEARS", "AGED10YEARS"],
  ["2lyears", "21years"],
  ["90PR00F", "90PROOF"],
  ["$1O.99", "$10.99"],
  ["12oz", "12oz"],
])("corrects %j to %j", (text, expectedText) => {
  expect(correctDigits(text)).toBe(expectedText);
});

test.each([
  ["750ML 45% ALC/VOL", 750],
  ["1.75 LITERS", 1750],
  ["FIREBALL 50ML", 50],
  ["50mL", null],
  ["HANDLE WITH CARE", null],
])("reads the size in %j as %s", (text, expectedSizeMl) => {
  expect(parseSize(text)).toBe(expectedSizeMl);
});
