import { formatShareText } from "@/lib/domain/share-text";
import { buildEntryFixture } from "../../helpers/fixtures";

describe("formatShareText", () => {
  it("describes a wine without its price and notes", () => {
    const entry = buildEntryFixture({
      name: "Reserva",
      vintage: 2019,
      region: "Rioja",
      pricePaid: 32,
      notes: "Gift",
    });
    expect(formatShareText(entry, "proof")).toBe("Casa Ribera Reserva 2019\nRed · Rioja\n750 ml");
  });

  it("gives half the proof when the unit is ABV", () => {
    const entry = buildEntryFixture({ kind: "whiskey", proof: 92.6, ageYears: 10 });
    expect(formatShareText(entry, "abv")).toBe(
      "Port Ardan\nScotch single malt\n46.3% ABV · 10 years · 750 ml",
    );
  });
});
