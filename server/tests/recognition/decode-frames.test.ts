import { expect, test } from "vitest";
import { decodeFrames, parseAlphabet, SYMBOLS } from "../../src/recognition/ocr/decode-frames";
import { decodeTestFrames } from "./factories";

test("merges a character that spans adjacent frames", () => {
  expect(decodeTestFrames([{ R: 1 }, { R: 1 }, { y: 1 }, { e: 1 }]).text).toBe("Rye");
});

test("keeps a double letter that a blank separates", () => {
  expect(decodeTestFrames([{ l: 1 }, { "": 1 }, { l: 1 }]).text).toBe("ll");
});

test("averages the probabilities of the characters as the confidence", () => {
  expect(decodeTestFrames([{ a: 1 }, { "": 1 }, { b: 0.5, c: 0.25 }]).confidence).toBe(0.75);
});

test("adds the probabilities of both letter cases", () => {
  const { symbolProbabilities } = decodeTestFrames([{ S: 0.5, s: 0.25 }]);

  expect(symbolProbabilities[SYMBOLS.indexOf("s")]).toBe(0.75);
});

test("is confident of a letter whose case is uncertain", () => {
  expect(decodeTestFrames([{ S: 0.5, s: 0.5 }]).confidence).toBe(1);
});

test("prefers a Latin letter to a more probable Chinese character", () => {
  const output = Float32Array.of(0.1, 0.6, 0.3, 0);

  expect(decodeFrames(output, parseAlphabet("口\né")).text).toBe("e");
});
