import type { ImportFormat } from "./import-format";

const INVINTORY_FORMAT: ImportFormat = {
  name: "InVintory",
  headerKeysByField: {
    storageLocation: "cellarorfridgename",
    producer: "producer",
    name: "winename",
    vintage: "vintage",
    type: "winetype",
    grapeVarieties: "grapes",
    country: "country",
    region: "region",
    appellation: "subregion",
    sizeMl: "size",
    quantity: "quantity",
    pricePaid: "averagepurchaseprice",
    drinkWindow: "drinkwindow",
    notes: "tags",
  },
};

export function matchInvintory(headerKeys: ReadonlySet<string>): ImportFormat | undefined {
  const isMatch = headerKeys.has("cellarorfridgename") && headerKeys.has("winename");
  return isMatch ? INVINTORY_FORMAT : undefined;
}
