import { findCompletions, listFieldValues } from "@/lib/domain/autocomplete";
import { buildEntryFixture } from "../../helpers/fixtures";

function completeProducer(producers: string[], typedText: string) {
  const entries = producers.map((producer) => buildEntryFixture({ producer }));
  return findCompletions(listFieldValues(entries, "producer"), typedText);
}

describe("autocomplete", () => {
  it("completes the start of any word, ignoring case and accents", () => {
    expect(completeProducer(["Château Évan", "Nevada Hills"], "eva")).toEqual(["Château Évan"]);
  });

  it("offers the most frequent value first", () => {
    expect(completeProducer(["Casa Sol", "Casa Mar", "Casa Mar"], "casa")).toEqual([
      "Casa Mar",
      "Casa Sol",
    ]);
  });

  it("offers the most frequent spelling when a value has several", () => {
    expect(completeProducer(["orso", "Orso", "Orso"], "or")).toEqual(["Orso"]);
  });

  it("offers five values when more match", () => {
    expect(
      completeProducer(
        [..."ABCDEFG"].map((letter) => `Casa ${letter}`),
        "casa",
      ),
    ).toHaveLength(5);
  });

  it.each(["", "Orso"])("offers nothing for Orso when the typed text is %j", (typedText) => {
    expect(completeProducer(["Orso"], typedText)).toEqual([]);
  });

  it("lists regions only from bottles that have one", () => {
    const entries = [buildEntryFixture({ region: "Rioja" }), buildEntryFixture()];
    expect(listFieldValues(entries, "region").map(({ text }) => text)).toEqual(["Rioja"]);
  });
});
