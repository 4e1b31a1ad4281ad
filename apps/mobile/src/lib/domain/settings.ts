import { z } from "zod";
import { currencySchema } from "./field-schemas";

export const settingsSchema = z.object({
  defaultCurrency: currencySchema,
  proofUnit: z.enum(["proof", "abv"]),
  analyticsEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ProofUnit = Settings["proofUnit"];

export function createDefaultSettings(localeCurrency: string | null): Settings {
  return { defaultCurrency: localeCurrency ?? "USD", proofUnit: "proof", analyticsEnabled: false };
}
