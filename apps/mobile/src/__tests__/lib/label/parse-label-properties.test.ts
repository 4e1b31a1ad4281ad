import * as fc from "fast-check";
import { getKindOfType } from "@/lib/domain/bottle-types";
import {
  ageYearsSchema,
  createVintageInputSchema,
  producerSchema,
  proofSchema,
  shortTextSchema,
  sizeMlSchema,
} from "@/lib/domain/field-schemas";
import { parseLabel } from "@/lib/label/parse-label";

const currentYear = 2026;
const token = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ minLength: 190, maxLength: 260 }),
  fc.nat(20_000).map(String),
  fc.nat(250).map(String),
  fc.constantFrom("% vol", "proof", "alc.", "ml", "cl", "L", "aged", "years", ",", "\n"),
  fc.constantFrom(
    "Château",
    "Cuvée",
    "Merlot",
    "Brut",
    "Ardbeg",
    "Bourbon",
    "Rioja",
    "constructor",
  ),
);
const text = fc.array(token).map((tokens) => tokens.join(" "));
const boundingBox = fc.record({
  x: fc.double(),
  y: fc.double(),
  width: fc.double(),
  height: fc.double(),
});
const line = fc.record({ text, boundingBox }, { requiredKeys: ["text"] });
const labelText = fc.record(
  { rawText: text, lines: fc.array(line) },
  { requiredKeys: ["rawText"] },
);

it("suggests only valid values for arbitrary text", () => {
  const property = fc.property(labelText, fc.array(text), (label, knownProducers) => {
    const suggestion = parseLabel(label, { currentYear, knownProducers });

    producerSchema.optional().parse(suggestion.producer);
    shortTextSchema.optional().parse(suggestion.name);
    shortTextSchema.optional().parse(suggestion.region);
    createVintageInputSchema(currentYear).optional().parse(suggestion.vintage);
    proofSchema.optional().parse(suggestion.proof);
    ageYearsSchema.optional().parse(suggestion.ageYears);
    sizeMlSchema.optional().parse(suggestion.sizeMl);
    if (suggestion.type) expect(getKindOfType(suggestion.type)).toBe(suggestion.kind);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
