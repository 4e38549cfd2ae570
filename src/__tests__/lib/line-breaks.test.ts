import { addLineBreakHints } from "@/lib/line-breaks";

test.each([
  ["rickhouse_7", "rickhouse_7"],
  ["rickhouse_77", "rickhouse_\u200B77"],
  ["WheatedWhiskey", "Wheated\u200BWhiskey"],
])("adds line break hints to %s only if it is long", (handle, expectedText) => {
  expect(addLineBreakHints(handle)).toBe(expectedText);
});
