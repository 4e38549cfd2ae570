import { getNextIndex } from "./counters";

const MAX_HANDLE_LENGTH = 20;

// The lengths, 19 and 20, are coprime, so consecutive indexes give every pair once.
const FIRST_WORDS = (
  "amber barrel cork dram ember flask grain hickory islay jigger keg " +
  "maple nightcap oak proof rye smoky toasted vintage"
).split(" ");
const SECOND_WORDS = (
  "scout annie trail joe chaser kate rover sam picker lou " +
  "seeker meg rambler dan finder tess ranger max sipper bea"
).split(" ");

/** A handle such as "amber_scout" that no other user of this run has. */
export function createUniqueHandle(): string {
  const index = getNextIndex("handles");
  const cycleCount = Math.floor(index / (FIRST_WORDS.length * SECOND_WORDS.length));
  const words = [FIRST_WORDS, SECOND_WORDS].map((list) => list[index % list.length]);
  return words.join("_") + (cycleCount || "");
}

export function createLongHandle(): string {
  return createUniqueHandle().padEnd(MAX_HANDLE_LENGTH, "_1897_1933_1964");
}
