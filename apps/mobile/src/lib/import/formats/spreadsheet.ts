import type { ImportRow } from "../import-row";
import type { ImportFormat, RowRole } from "./import-format";

function prepareRow(row: ImportRow): RowRole {
  if (/^wish ?list$/i.test(row.getText("status") ?? "")) return "wishlist";
  // A wine without a name of its own is known by its appellation.
  if (row.getText("producer")) row.setDefaultText("name", row.getText("appellation"));
  return "stock";
}

/** Any other sheet. Market values ("Value", "MSRP", "Secondary") have no field on purpose. */
export const SPREADSHEET_FORMAT: ImportFormat = {
  name: "Spreadsheet",
  headerKeysByField: {
    producer:
      "producer winery brand distillery domaine chateau estate maker producteur produttore productor bodega weingut erzeuger hersteller brennerei marke",
    name: "name wine winename whiskey whisky whiskeyname whiskyname bottlename bottle expression designation cuvee nom vin wein nome nombre vino",
    vintage: "vintage year millesime annee jahrgang annata anada cosecha",
    kind: "kind",
    type: "type winetype color colour style category subcategory couleur farbe typ tipo colore",
    region: "region regione gebiet anbaugebiet",
    appellation: "appellation subregion aoc ava denominazione denominacion",
    country: "country pays land paese pais",
    grapeVarieties:
      "grapes grape grapevarieties grapevariety varietal varietals variety cepage cepages rebsorte vitigno uva",
    sizeMl: "size bottlesize format volume ml cl contenance grosse formato",
    quantity:
      "quantity qty bottles count stock onhand numberofbottles quantite qte anzahl menge quantita cantidad",
    status: "status bottlestatus statut",
    pricePaid:
      "pricepaid paid purchaseprice costperunit costperbottle priceperbottle unitprice unitcost cost price prixdachat prix kaufpreis preis prezzo precio",
    currency: "currency devise wahrung valuta moneda",
    purchaseDate:
      "purchasedate datepurchased purchased purchasedon dateacquired acquired datebought bought datedachat kaufdatum",
    storageLocation: "storagelocation location storage rack shelf bin emplacement lagerort",
    abv: "abv alcohol alc alcvol strength alcool alkohol",
    proof: "proof",
    ageYears: "age ageyears agestatement statedage alter",
    batchCode: "batch batchcode batchnumber barrel barrelnumber casknumber",
    drinkWindow: "drinkwindow drinkingwindow apogee trinkfenster",
    drinkWindowStartYear: "drinkfrom",
    drinkWindowEndYear: "drinkby drinkuntil drinkto",
    rating: "myrating yourrating myscore rating score stars",
    tastingDate: "tastingdate datetasted tasted",
    tastingNotes: "tastingnotes tastingnote review",
    nose: "nose",
    palate: "palate",
    openedDate: "dateopened openeddate openedon",
    finishedDates: "datefinished finisheddate dateconsumed",
    createdAt: "dateadded addedon",
    notes:
      "notes note comments comment description remarks tags store bottlecode rarity commentaire commentaires notizen bemerkung notas",
  },
  prepareRow,
};
