import { z } from "zod";
import { zBottleCategory, zBottleName, zBrandName, zProof, zSizeMl } from "./api/generated/zod.gen";
import { parseBarcode } from "./barcode";

/** Applies one of the API's own rules, with a message for the user. */
function createTextField(rule: z.ZodType, message: string): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => rule.safeParse(text).success, message);
}

function createOptionalNumberField(
  rule: z.ZodType,
  message: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => (text === "" ? null : Number(text.replace(",", "."))))
    .refine((value) => value === null || rule.safeParse(value).success, message);
}

/** Converts the text of the Create bottle form to the request body. */
export const bottleFormSchema = z.object({
  name: createTextField(zBottleName, "Enter the name on the label"),
  brand: createTextField(zBrandName, "Enter the brand"),
  category: zBottleCategory.nullable().pipe(z.enum(zBottleCategory.options, "Pick a category")),
  proof: createOptionalNumberField(zProof, `Enter ${zProof.minValue} to ${zProof.maxValue}`),
  sizeMl: createOptionalNumberField(zSizeMl, "Enter mL, like 750"),
  upc: z
    .string()
    .trim()
    .refine(
      (text) => text === "" || parseBarcode(text) !== undefined,
      "A barcode has 8, 12 or 13 digits",
    )
    .transform((text) => parseBarcode(text) ?? null),
});

export type BottleFormValues = z.input<typeof bottleFormSchema>;
