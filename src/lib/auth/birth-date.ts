import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";

export const MIN_AGE_YEARS = 21;

const MIN_BIRTH_YEAR = 1900;

export interface BirthDateFields {
  month: string;
  day: string;
  year: string;
}

interface BirthDateError {
  field: keyof BirthDateFields;
  message: string;
}

/** Calendar dates are compared as YYYY-MM-DD strings, which no time zone can shift. */
function getLocalDate(now: Date): string {
  return lightFormat(now, "yyyy-MM-dd");
}

export function formatBirthDate({ month, day, year }: BirthDateFields): string {
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

export function validateBirthDate(fields: BirthDateFields, now: Date): BirthDateError | undefined {
  const [month, day, year] = [Number(fields.month), Number(fields.day), Number(fields.year)];
  if (!fields.month) return { field: "month", message: "Enter the month you were born." };
  if (month < 1 || month > 12) return { field: "month", message: "Enter a month from 1 to 12." };
  if (!fields.day) return { field: "day", message: "Enter the day you were born." };
  if (year < MIN_BIRTH_YEAR) {
    return { field: "year", message: "Enter the full year you were born, like 1988." };
  }
  if (!isExists(year, month - 1, day)) {
    return { field: "day", message: "That date doesn't exist. Check the day." };
  }
  if (formatBirthDate(fields) > getLocalDate(now)) {
    return { field: "year", message: "That date is in the future." };
  }
  return undefined;
}

/** In a common year, "02-29" sorts after 28 February, so that birthday counts from 1 March. */
export function isOfLegalAge(fields: BirthDateFields, now: Date): boolean {
  const year = String(Number(fields.year) + MIN_AGE_YEARS);
  return formatBirthDate({ ...fields, year }) <= getLocalDate(now);
}
