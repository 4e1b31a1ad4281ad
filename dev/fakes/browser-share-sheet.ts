import type { ShareSheet } from "@/lib/services";
import { outputFileNamesByUri } from "./browser-documents";

/** Text goes to the console and the clipboard. A file becomes a download. */
export const browserShareSheet: ShareSheet = {
  async shareText(text) {
    console.info(`Shared text:\n${text}`);
    try {
      await navigator.clipboard.writeText(text);
    } catch (error) {
      console.info("The clipboard is unavailable.", error);
    }
  },
  async shareFile(uri, mimeType) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = outputFileNamesByUri.get(uri) ?? `dramvine.${mimeType.split("/")[1]}`;
    link.click();
  },
};
