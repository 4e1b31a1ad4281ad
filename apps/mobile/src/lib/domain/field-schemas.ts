import { z } from "zod";

// The messages in this file are shown to the user, in forms and in the import preview.

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_QUANTITY = 9_999;
export const MIN_VINTAGE = 1800;
export const MIN_SIZE_ML = 50;
export const MAX_SIZE_ML = 18_000;
export const MAX_PROOF = 200;
const MAX_AGE_YEARS = 100;
export const DEFAULT_SIZE_ML = 750;

export const idSchema = z.guid().lowercase();
export const timestampSchema = z.iso.datetime();
export const calendarDateSchema = z.iso.date("Choose a date");

export const shortTextSchema = z.string().max(MAX_SHORT_TEXT_LENGTH, "Use 200 characters or fewer");
export const noteSchema = z.string().max(MAX_NOTE_LENGTH, "Use 10,000 characters or fewer");
export const producerSchema = shortTextSchema.min(1, "Enter the producer");

export const yearSchema = z
  .int("Enter a four-digit year")
  .min(MIN_VINTAGE, "Enter a year from 1800 on")
  .max(9999);
export const proofSchema = z
  .number("Enter a strength from 0 to 200 proof (0 to 100% ABV)")
  .min(0)
  .max(MAX_PROOF);
export const abvSchema = z.number("Enter a percentage from 0 to 100").min(0).max(100);
export const drinkWindowYearSchema = z
  .int("Enter a year from 1800 to 2200")
  .min(MIN_VINTAGE)
  .max(2200);
export const ageYearsSchema = z.int("Enter an age from 0 to 100").min(0).max(MAX_AGE_YEARS);
export const sizeMlSchema = z
  .int("Enter a size from 50 to 18,000 ml")
  .min(MIN_SIZE_ML)
  .max(MAX_SIZE_ML);
export const quantitySchema = z.int("Enter a quantity from 1 to 9,999").min(1).max(MAX_QUANTITY);
export const priceSchema = z.number("Enter a price from 0 to 1,000,000").min(0).max(1_000_000);

/** Not checked against the ISO 4217 table, so that a withdrawn currency still loads. */
export const currencySchema = z.string("Choose a currency").regex(/^[A-Z]{3}$/);

/** The fields of a record that an import created. */
export const importFields = {
  /** Removed by the first edit, so that undoing the import keeps an edited record. */
  importId: idSchema.optional(),
  /** Identifies the source row, so that importing it again adds nothing. */
  importRowKey: z.string().optional(),
};

/** For input only: a stored record stays valid when the phone's clock is set back. */
export function createVintageInputSchema(currentYear: number) {
  return z.int(`Enter a year from 1800 to ${currentYear}`).min(MIN_VINTAGE).max(currentYear);
}

/** For input only, like `createVintageInputSchema`. */
export function createPastDateSchema(today: string) {
  return calendarDateSchema.refine((date) => date <= today, "Choose today or an earlier date");
}
