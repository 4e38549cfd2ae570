/** A number pad does not restrict pasted text: "123 456" -> "123456". */
export function extractDigits(text: string, maxDigitCount: number): string {
  return text.replace(/\D/g, "").slice(0, maxDigitCount);
}
