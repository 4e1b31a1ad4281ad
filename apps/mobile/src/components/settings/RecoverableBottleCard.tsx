import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { RemotePhoto } from "@/lib/api/api-client";
import { formatDate, toCalendarDate } from "@/lib/domain/calendar-date";
import { formatCount } from "@/lib/domain/text";
import { logHandledError } from "@/lib/log";
import { downloadDraftPhoto, type RecoverableBottle } from "@/lib/photo-backup/recovery";
import type { JobContext } from "@/lib/photo-backup/run-job";
import { radii, spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { TouchableCard } from "../Card";
import { Icon } from "../Icon";

/** A temporary copy of the photo, deleted on unmount. Undefined until it has arrived. */
function usePreviewUri(context: JobContext, photo: RemotePhoto): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const pendingDraft = downloadDraftPhoto(context, photo);
    pendingDraft.then((draft) => setUri(draft.uri), logHandledError);
    return () => {
      pendingDraft
        .then((draft) => context.collection.photoFiles.deleteTemporaryFile(draft.uri))
        .catch(logHandledError);
    };
  }, [context, photo]);
  return uri;
}

interface RecoverableBottleCardProps {
  context: JobContext;
  bottle: RecoverableBottle;
  isDownloading: boolean;
  onPress: () => void;
}

export function RecoverableBottleCard({
  context,
  bottle,
  isDownloading,
  onPress,
}: RecoverableBottleCardProps) {
  const colors = useColors();
  // The first value is kept, so that reloading the list does not download the previews again.
  const [coverPhoto] = useState(bottle.photos[0]);
  const previewUri = usePreviewUri(context, coverPhoto);
  const title = formatCount(bottle.photos.length, "photo");
  const subtitle = `Backed up ${formatDate(toCalendarDate(new Date(coverPhoto.createdAt)))}`;
  return (
    <TouchableCard
      aria-label={`${title}, ${subtitle}`}
      aria-busy={isDownloading}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.preview, { backgroundColor: colors.surfaceVariant }]}>
        {previewUri ? (
          <Image
            source={{ uri: previewUri }}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="image-outline" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="titleMedium">{title}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </View>
      {isDownloading ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="chevron-right" />
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    marginBottom: spacing.sm,
  },
  preview: {
    width: 96,
    height: 120,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
    overflow: "hidden",
  },
  text: { flex: 1 },
});
