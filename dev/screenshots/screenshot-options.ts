import path from "node:path";
import { z } from "zod";

export const OUTPUT_DIRECTORY = path.join(__dirname, "../screenshots-output");
export const CAMERA_FILE_PATH = path.join(OUTPUT_DIRECTORY, "camera.mjpeg");

/** The keys are the command's flags. */
export const screenshotOptionsSchema = z.object({
  scheme: z.enum(["light", "dark", "both"]).default("light"),
  width: z.enum(["320", "390", "430"]).default("390"),
  /** A font scale of 200%. */
  "large-text": z.boolean().default(false),
  /** Very long names, and high prices in several currencies. */
  "long-names": z.boolean().default(false),
  /** Writes the compact set to docs/screenshots instead. */
  docs: z.boolean().default(false),
  /** A regular expression that selects flows by name. */
  flow: z.string().default("."),
  /** A running dev server to use instead of starting one. */
  url: z.url().optional(),
});

/** The options that run-screenshots.ts passed to this Playwright process. */
export function readScreenshotOptions() {
  return screenshotOptionsSchema.parse(JSON.parse(process.env.SCREENSHOT_OPTIONS ?? "{}"));
}
