import { parseLabel } from "@/lib/label/parse-label";

const currentYear = 2026;

function parseText(rawText: string, knownProducers: string[] = []) {
  return parseLabel({ rawText }, { currentYear, knownProducers });
}

/** Stacks the lines, each given as its text and its height. */
function parseLines(...rows: [string, number][]) {
  let y = 0;
  const lines = rows.map(([text, height]) => {
    const width = text.length * height * 0.6;
    const boundingBox = { x: 500 - width / 2, y, width, height };
    y += height + 5;
    return { text, boundingBox };
  });
  return parseLabel({ rawText: rows.map(([text]) => text).join("\n"), lines }, { currentYear });
}

it("suggests only producer, vintage, size and proof for a text without descriptive words", () => {
  const rawText = "CASA RIBERA 2019 750 ml 50% vol";
  expect(parseText(rawText)).toEqual({
    rawText,
    producer: "Casa Ribera",
    vintage: 2019,
    sizeMl: 750,
    proof: 100,
  });
});

it("suggests nothing for empty text", () => {
  expect(parseText("")).toEqual({ rawText: "" });
});

describe("producer", () => {
  it("is the largest line", () => {
    expect(parseLines(["The Long Afternoon", 20], ["HALVORSEN", 60]).producer).toBe("Halvorsen");
  });

  it.each(["2019", "PAUILLAC", "PINOT NOIR", "PRODUCT OF FRANCE"])(
    "is not the larger line %s",
    (text) => {
      expect(parseLines([text, 90], ["HALVORSEN", 30]).producer).toBe("Halvorsen");
    },
  );

  it("joins an estate word with the line below it", () => {
    expect(parseLines(["DOMAINE DE", 20], ["L'ÉCLUSE", 70]).producer).toBe("Domaine de L'Écluse");
  });

  it("joins stacked lines of equal size", () => {
    expect(parseLines(["AMELIA", 50], ["HALVORSEN", 50]).producer).toBe("Amelia Halvorsen");
  });

  it("keeps an appellation that names the estate", () => {
    expect(parseLines(["CHÂTEAU MARGAUX", 50], ["2015", 30]).producer).toBe("Château Margaux");
  });

  it("prefers a whiskey brand to a larger expression name", () => {
    expect(parseLines(["LAPHROAIG", 30], ["LORE", 80]).producer).toBe("Laphroaig");
  });

  it("corrects a misread whiskey brand", () => {
    expect(parseText("LAGAVUL1N").producer).toBe("Lagavulin");
  });

  it("corrects a misreading of a known producer", () => {
    expect(parseText("HALV0RSEN", ["Halvørsen"]).producer).toBe("Halvørsen");
  });

  it("does not replace an estate with a similar known one", () => {
    expect(parseText("CHATEAU LAFON", ["Château Lafite"]).producer).toBe("Chateau Lafon");
  });

  it("is found when a line lacks its bounding box", () => {
    const lines = [
      { text: "HALVORSEN" },
      { text: "2019", boundingBox: { x: 0, y: 0, width: 80, height: 30 } },
    ];
    expect(parseLabel({ rawText: "", lines }, { currentYear }).producer).toBe("Halvorsen");
  });
});

describe("name", () => {
  it("is the grape of a wine", () => {
    expect(parseLines(["HALVORSEN", 60], ["PINOT NOIR 2020", 30]).name).toBe("Pinot Noir");
  });

  it("is the vineyard below the appellation", () => {
    expect(parseLines(["HALVORSEN", 60], ["VOLNAY", 40], ["LES CAILLERETS", 25]).name).toBe(
      "Les Caillerets",
    );
  });

  it("is the line below a whiskey brand", () => {
    expect(parseLines(["LAPHROAIG", 60], ["LORE", 30]).name).toBe("Lore");
  });
});

it("does not take the type from a color in the producer's name", () => {
  expect(parseLines(["CHÂTEAU MOULIN BLANC", 60], ["POMEROL", 30]).type).toBe("red");
});

it.each([
  ["1800", 1800],
  ["2026", 2026],
  ["2027", undefined],
  ["1799", undefined],
  ["Depuis 1921\n2018", 2018],
  ["ESTD\n1987", undefined],
  ["ESTATE BOTTLED\n2018", 2018],
  ["Cru classé en 1855", undefined],
  ["Distilled March 2004", undefined],
  ["Lot 2011", undefined],
  ["2000 ml", undefined],
])("reads the vintage of %j as %s", (text, expected) => {
  expect(parseText(text).vintage).toBe(expected);
});

it.each([
  ["13,5% vol", 27],
  ["45% ALC/VOL", 90],
  ["alc.51.4", 102.8],
  ["90.4 PR00F", 90.4],
  ["ALC. 14.5% BY VOL.", 29],
  ["70° proof 40% vol", 80],
  ["100% rye", undefined],
  ["60% Merlot", undefined],
  ["860 proof", undefined],
])("reads the proof of %j as %s", (text, expected) => {
  expect(parseText(text).proof).toBe(expected);
});

it.each([
  ["75 cl", 750],
  ["37,5cl", 375],
  ["1.75 L", 1750],
  ["0,7 Liter", 700],
  ["1,500 ml", 1500],
  ["75O ML", 750],
  ["per 100 ml\n750 ml", 750],
  ["20 ml", undefined],
])("reads the size of %j as %s", (text, expected) => {
  expect(parseText(text).sizeMl).toBe(expected);
});

it.each([
  ["Aged 12 Years", 12],
  ["18\nYEARS OLD", 18],
  ["aged twenty-one years", 21],
  ["Whisky\n15", 15],
  ["Made here for over 50 years", undefined],
  ["Barolo\nAged 3 years", undefined],
])("reads the age of %j as %s", (text, expected) => {
  expect(parseText(text).ageYears).toBe(expected);
});
