import * as Sharing from "expo-sharing";
import { Share } from "react-native";
import type { ShareSheet } from "../services";

export const deviceShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (uri, mimeType) => Sharing.shareAsync(uri, { mimeType }),
};
