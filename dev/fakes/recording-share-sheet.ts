import type { ShareSheet } from "@/lib/services";

export class RecordingShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { uri: string; mimeType: string }[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ uri, mimeType });
  }
}
