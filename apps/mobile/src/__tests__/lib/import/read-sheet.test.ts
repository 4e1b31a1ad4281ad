import { strToU8, zipSync } from "fflate";
import { ImportRefusal } from "@/lib/import/import-types";
import { MAX_FILE_BYTE_COUNT, readSheet } from "@/lib/import/read-sheet";
import { createFile } from "./import-helpers";

function createZip(entryName: string): Uint8Array {
  return zipSync({ [entryName]: strToU8("{}") });
}

async function readCells(content: string | Uint8Array): Promise<string[][]> {
  return (await readSheet(createFile(content))).rows.map((row) => row.cells);
}

describe("refusals", () => {
  test("refuses a file over 20 MB without reading it", async () => {
    const readBytes = jest.fn();
    await expect(readSheet({ byteCount: MAX_FILE_BYTE_COUNT + 1, readBytes })).rejects.toThrow(
      "20 MB",
    );
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ["50,000 rows", `Producer,Type\n${"Orso,red\n".repeat(50_001)}`],
    ["Excel workbook", createZip("xl/workbook.xml")],
    ["Excel workbook", Uint8Array.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1])],
    ["Dramvine backup", createZip("manifest.json")],
    ["ZIP archive", createZip("cellar.csv")],
    ["web page", "\n<!DOCTYPE html><html></html>"],
    ["PDF", "%PDF-1.7"],
    ["image", Uint8Array.from([0xff, 0xd8, 0xff, 0xe0])],
    ["empty", ""],
    ["no rows", "Producer,Type\n"],
    ["Row 3 has a stray quotation mark", 'Producer,Type\nOrso,red\n"Adler,white\nLila,red'],
  ])("refuses a file with a message that says %s", async (expectedText, content) => {
    const error = await readSheet(createFile(content)).catch((reason: unknown) => reason);
    expect(error).toBeInstanceOf(ImportRefusal);
    expect(String(error)).toContain(expectedText);
  });
});

describe("decoding", () => {
  const text = "Producer,Type\nChâteau de la Côte,rosé";

  test.each([
    ["UTF-8 with a byte order mark", Buffer.from(`\ufeff${text}`)],
    ["UTF-16", Buffer.from(`\ufeff${text}`, "utf16le")],
    ["Windows-1252", Buffer.from(text, "latin1")],
  ])("decodes %s", async (_encoding, bytes) => {
    expect(await readCells(bytes)).toEqual([["Château de la Côte", "rosé"]]);
  });

  test.each(["utf8", "latin1"] as const)(
    "decodes %s that is ASCII until its last row",
    async (encoding) => {
      const content = `Producer,Type\n${"The Old Winery,red\n".repeat(5000)}Château Doré,rosé`;
      expect((await readCells(Buffer.from(content, encoding))).at(-1)).toEqual([
        "Château Doré",
        "rosé",
      ]);
    },
  );
});

describe("layout", () => {
  test("finds the header and the delimiter below a title", async () => {
    const sheet = await readSheet(
      createFile("My cellar, 2026, all\n\nProducer;Price\n\nOrso;12,50"),
    );
    expect(sheet).toEqual({
      headers: ["Producer", "Price"],
      rows: [{ rowNumber: 5, cells: ["Orso", "12,50"] }],
    });
  });

  test("keeps quotation marks as text in a TSV file without quoting", async () => {
    expect(await readCells('Producer\tNotes\nOrso\t"Great" wine\nAdler\tok')).toEqual([
      ["Orso", '"Great" wine'],
      ["Adler", "ok"],
    ]);
  });

  test("reads 50,000 multi-line rows across chunk boundaries", async () => {
    const rows = await readCells(
      `Producer,Notes\r\n${'"Orso","a ""b""\nc, d"\r\n'.repeat(50_000)}`,
    );
    expect(
      rows.filter(([producer, notes]) => producer === "Orso" && notes === 'a "b"\nc, d'),
    ).toHaveLength(50_000);
  });
});
