import { randomInt } from "node:crypto";
import type { Page } from "@playwright/test";

/** The seven modules of each digit in the left half of a UPC-A symbol. The right half inverts them. */
const DIGIT_PATTERNS = [0x0d, 0x19, 0x13, 0x3d, 0x23, 0x31, 0x2f, 0x3b, 0x37, 0x0b];

/** A random UPC-A with a valid check digit. */
export function createUniqueUpc(): string {
  const digits = Array.from({ length: 11 }, () => randomInt(10));
  const weightedSum = digits.reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return [...digits, (10 - (weightedSum % 10)) % 10].join("");
}

function encodeDigits(digits: string, inversionMask: number): string {
  return Array.from(digits, (digit) =>
    ((DIGIT_PATTERNS[Number(digit)] ?? 0) ^ inversionMask).toString(2).padStart(7, "0"),
  ).join("");
}

/** Draws a UPC-A symbol and returns it as a data URL for the fake camera. */
export function renderBarcodePhoto(page: Page, upc: string): Promise<string> {
  const symbol = `101${encodeDigits(upc.slice(0, 6), 0)}01010${encodeDigits(upc.slice(6), 0x7f)}101`;
  const quietZone = "0".repeat(20);

  return page.evaluate(
    (modules) => {
      const moduleWidth = 6;
      const canvas = Object.assign(document.createElement("canvas"), {
        width: modules.length * moduleWidth,
        height: 400,
      });
      const context = canvas.getContext("2d");
      if (!context) throw new Error("The canvas has no 2d context");
      Array.from(modules).forEach((bit, index) => {
        context.fillStyle = bit === "1" ? "black" : "white";
        context.fillRect(index * moduleWidth, 0, moduleWidth, canvas.height);
      });
      return canvas.toDataURL();
    },
    quietZone + symbol + quietZone,
  );
}
