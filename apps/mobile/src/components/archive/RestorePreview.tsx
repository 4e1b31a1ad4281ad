import { StyleSheet, View } from "react-native";
import type { Manifest } from "@/lib/archive/archive-format";
import { formatDate, toCalendarDate } from "@/lib/domain/calendar-date";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Notice } from "../Notice";
import { RowGroup } from "../RowGroup";
import { ScreenFooter } from "../ScreenFooter";
import { ScreenScroll } from "../ScreenScroll";
import { ArchiveCard } from "./ArchiveCard";
import { CountFigures } from "./CountFigures";

const EFFECTS = [
  { icon: "plus", text: "Adds what this phone doesn't have, even if you deleted it since" },
  { icon: "update", text: "Keeps the newer version of anything that's in both" },
  { icon: "tune-variant", text: "Brings back your display settings" },
  { icon: "shield-check-outline", text: "Deletes nothing on this phone" },
] as const;

interface RestorePreviewProps {
  manifest: Manifest;
  fileName: string;
  onRestore: () => void;
  onCancel: () => void;
}

export function RestorePreview({ manifest, fileName, onRestore, onCancel }: RestorePreviewProps) {
  const date = formatDate(toCalendarDate(new Date(manifest.createdAt)));
  return (
    <>
      <ScreenScroll>
        <ArchiveCard icon="archive-check-outline" title={`Backup from ${date}`} subtitle={fileName}>
          <CountFigures counts={manifest.counts} />
        </ArchiveCard>
        {!manifest.isComplete && (
          <Notice
            tone="info"
            message="Some data couldn't be read when this backup was made. An earlier backup may hold the rest."
          />
        )}
        <RowGroup title="What restoring does">
          {EFFECTS.map(({ icon, text }) => (
            <View key={icon} style={styles.effect}>
              <Icon name={icon} />
              <AppText style={styles.effectText}>{text}</AppText>
            </View>
          ))}
        </RowGroup>
      </ScreenScroll>
      <ScreenFooter>
        <AppButton mode="tonal" label="Cancel" onPress={onCancel} />
        <AppButton label="Restore backup" onPress={onRestore} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  effect: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  effectText: { flex: 1 },
});
