import type { ImportRow } from "../import-row";
import type { ImportFormat, RowRole } from "./import-format";

function prepareRow(row: ImportRow): RowRole {
  if (/proof/i.test(row.getRawText("strengthunit") || row.getRawText("einheit"))) {
    row.setDefaultText("proof", row.getText("abv"));
    row.setText("abv", undefined);
  }
  row.typeHint = row.getRawText("distilleries") || row.getRawText("destillerien");
  return "stock";
}

const WHISKYBASE_FORMAT: ImportFormat = {
  name: "Whiskybase",
  // English, then German.
  headerKeysByField: {
    recordId: "collectionid sammlungsid",
    producer: "brand marke",
    name: "name bottlingserie abfullserie",
    status: "bottlestatus status",
    ageYears: "statedage deklariertesalter",
    sizeMl: "size grosse",
    abv: "strength starke",
    rating: "myrating meinebewertung",
    pricePaid: "pricepaid bezahlterpreis",
    currency: "currency wahrung",
    createdAt: "addedon hinzugefugtam",
    notes:
      "casktype fasstyp list liste distilleries destillerien vintage jahrgang notes notizen kaufort",
  },
  prepareRow,
  ratingScale: 100,
  sizeUnit: "ml",
  isWhiskeyOnly: true,
  hasRowPerBottle: true,
};

export function matchWhiskybase(headerKeys: ReadonlySet<string>): ImportFormat | undefined {
  const isMatch = headerKeys.has("bottlingserie") || headerKeys.has("abfullserie");
  return isMatch ? WHISKYBASE_FORMAT : undefined;
}
