/** Cuts the Material Design Icons font down to the names in icon-glyphs.json, and fills in their code points. */
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import subsetFont from "subset-font";

const ASSET_DIRECTORY = path.resolve(__dirname, "../../apps/mobile/assets");
const GLYPHS_PATH = path.join(ASSET_DIRECTORY, "icon-glyphs.json");

function findCodePoint(stylesheet: string, iconName: string): number {
  const hexDigits = new RegExp(`\\.mdi-${iconName}::before \\{\\s*content: "\\\\(\\w+)"`).exec(
    stylesheet,
  )?.[1];
  if (!hexDigits)
    throw new Error(`iconName must be a Material Design icon, received "${iconName}"`);
  return Number.parseInt(hexDigits, 16);
}

async function generateIconFont(): Promise<void> {
  const stylesheet = await readFile(
    require.resolve("@mdi/font/css/materialdesignicons.css"),
    "utf8",
  );
  const fullFont = await readFile(
    require.resolve("@mdi/font/fonts/materialdesignicons-webfont.ttf"),
  );
  const iconNames = Object.keys(JSON.parse(await readFile(GLYPHS_PATH, "utf8"))).sort();
  const codePointsByName = Object.fromEntries(
    iconNames.map((name) => [name, findCodePoint(stylesheet, name)]),
  );
  const font = await subsetFont(fullFont, String.fromCodePoint(...Object.values(codePointsByName)));
  await writeFile(path.join(ASSET_DIRECTORY, "icons.ttf"), font);
  await writeFile(GLYPHS_PATH, `${JSON.stringify(codePointsByName, null, 2)}\n`);
}

void generateIconFont();
