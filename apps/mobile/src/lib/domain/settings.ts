import { z } from "zod";
import { calendarDateSchema, currencySchema, idSchema } from "./field-schemas";

export const APPEARANCES = ["system", "light", "dark"] as const;

export const settingsSchema = z.object({
  defaultCurrency: currencySchema,
  proofUnit: z.enum(["proof", "abv"]),
  analyticsEnabled: z.boolean(),
  appearance: z.enum(APPEARANCES).default("system"),
  shelfView: z.enum(["list", "grid"]).default("list"),
  lastBackupDate: calendarDateSchema.optional(),
  /** The import that can be undone. */
  lastImport: z.object({ id: idSchema, fileName: z.string(), date: calendarDateSchema }).optional(),
  /** Set while signed in, like `email`. */
  userId: z.string().optional(),
  email: z.string().optional(),
  lastUploadError: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ProofUnit = Settings["proofUnit"];

export function createDefaultSettings(localeCurrency: string | null): Settings {
  return {
    defaultCurrency: localeCurrency ?? "USD",
    proofUnit: "proof",
    analyticsEnabled: false,
    appearance: "system",
    shelfView: "list",
  };
}
