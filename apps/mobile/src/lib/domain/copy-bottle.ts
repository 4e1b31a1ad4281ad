import type { BottleInput } from "./bottle";

/** The fields that stay the same for the next vintage or batch. */
export function pickRecurringFields(bottle: BottleInput): Partial<BottleInput> {
  const {
    kind,
    producer,
    name,
    type,
    region,
    proof,
    ageYears,
    sizeMl,
    currency,
    storageLocation,
    grapeVarieties,
  } = bottle;
  return {
    kind,
    producer,
    name,
    type,
    region,
    proof,
    ageYears,
    sizeMl,
    currency,
    storageLocation,
    grapeVarieties,
  };
}
