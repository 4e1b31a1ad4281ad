/** Exports the iOS and Android bundles, and fails if either contains development-only code. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const MOBILE_DIRECTORY = path.resolve(__dirname, "../../apps/mobile");
const PLATFORMS = ["ios", "android"] as const;

// Metro writes source paths relative to the workspace root, with a leading slash.
const ENTRY_SOURCE = "/apps/mobile/index.tsx";
const FORBIDDEN_SOURCE_PATTERN = /^\/dev\/|\/node_modules\/(@dramvine\/dev|react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

interface SourceMap {
  sources: string[];
}

function exportBundles(outputDirectory: string): void {
  const args = ["expo", "export", "--source-maps", "--output-dir", outputDirectory];
  for (const platform of PLATFORMS) args.push("--platform", platform);
  // hermes-compiler has no Linux binary for Arm.
  if (process.arch.startsWith("arm")) args.push("--no-bytecode");
  execFileSync("npx", args, { cwd: MOBILE_DIRECTORY, stdio: ["ignore", "ignore", "inherit"] });
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources }: SourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  // With another path format, FORBIDDEN_SOURCE_PATTERN would match nothing and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `${platform} source map must list ${ENTRY_SOURCE}, received paths such as ${sources.at(-1)}`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${platform} bundle contains development-only sources:\n${forbiddenSources.join("\n")}`,
    );
  }
  const sizeMb = statSync(bundlePath).size / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} sources`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "dramvine-bundles-"));
try {
  exportBundles(outputDirectory);
  const { fileMetadata }: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"),
  );
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
