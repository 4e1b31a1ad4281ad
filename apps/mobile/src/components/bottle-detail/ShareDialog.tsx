import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { useSettings } from "@/contexts/collection-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { formatShareText } from "@/lib/domain/share-text";
import { logHandledError } from "@/lib/log";
import { radii } from "@/lib/theme/metrics";
import { AppDialog } from "../AppDialog";
import { ShareCard } from "./ShareCard";

export function ShareDialog({ entry, onDismiss }: { entry: BottleEntry; onDismiss: () => void }) {
  const { shareSheet } = useServices();
  const { proofUnit } = useSettings();
  const showToast = useShowToast();
  const cardRef = useRef<View>(null);

  function finishSharing(pendingShare: Promise<void>) {
    pendingShare
      .catch((error: unknown) => {
        logHandledError(error);
        showToast({ message: "Couldn't share this bottle. Try again." });
      })
      .finally(onDismiss);
  }

  function shareImage() {
    finishSharing(
      captureRef(cardRef, { format: "jpg", quality: 0.9 }).then((uri) =>
        shareSheet.shareFile(uri, "image/jpeg"),
      ),
    );
  }

  function shareText() {
    finishSharing(shareSheet.shareText(formatShareText(entry, proofUnit)));
  }

  return (
    <AppDialog
      title="Share this bottle"
      actions={[
        { label: "Share as image", onPress: shareImage },
        { label: "Share as text", mode: "tonal", onPress: shareText },
      ]}
      onDismiss={onDismiss}
    >
      <View style={styles.preview}>
        <ShareCard ref={cardRef} entry={entry} proofUnit={proofUnit} />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: radii.card, overflow: "hidden" } });
