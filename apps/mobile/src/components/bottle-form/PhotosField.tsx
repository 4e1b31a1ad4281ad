import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_PHOTO_COUNT } from "@/lib/domain/bottle";
import type { DraftPhoto } from "@/lib/domain/photo";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { useFieldState } from "../form/use-field-state";
import { OptionSheet, type SheetOption } from "../OptionSheet";
import { AddPhotoTile, PhotoTile } from "./PhotoTiles";
import { usePhotoPicking } from "./use-photo-picking";
import { useStackedLayout } from "../use-stacked-layout";

interface PhotosFieldProps {
  /** Files that the form was opened with, and deletes when it closes. */
  temporaryUris: string[];
  /** Replaces the hint beside the photos. */
  statusText: string | undefined;
  onReadLabel: (photo: DraftPhoto) => void;
}

function movePhoto(photos: DraftPhoto[], photo: DraftPhoto, targetIndex: number): DraftPhoto[] {
  const movedPhotos = photos.filter(({ id }) => id !== photo.id);
  movedPhotos.splice(targetIndex, 0, photo);
  return movedPhotos;
}

export function PhotosField({ temporaryUris, statusText, onReadLabel }: PhotosFieldProps) {
  const { field, value: photos } = useFieldState<DraftPhoto[]>();
  const [sheet, setSheet] = useState<{ title: string; options: SheetOption[] }>();
  const picking = usePhotoPicking(
    (added) => field.handleChange((current) => [...current, ...added]),
    temporaryUris,
  );
  const isStacked = useStackedLayout();
  const freeSlotCount = MAX_PHOTO_COUNT - photos.length;

  function openAddSheet() {
    setSheet({
      title: "Add a photo",
      options: [
        { icon: "camera-outline", label: "Take a photo", onPress: picking.takePhoto },
        {
          icon: "image-outline",
          label: "Choose from library",
          onPress: () => picking.pickFromLibrary(freeSlotCount),
        },
      ],
    });
  }

  function openPhotoSheet(photo: DraftPhoto, index: number) {
    const moveTo = (targetIndex: number) => () =>
      field.handleChange(movePhoto(photos, photo, targetIndex));
    const options: (SheetOption | false)[] = [
      {
        icon: "text-recognition",
        label: "Read label",
        description: "Fills in the fields that are still empty",
        onPress: () => onReadLabel(photo),
      },
      index > 0 && {
        icon: "star-outline",
        label: "Use as cover",
        description: "Shown on the Shelf",
        onPress: moveTo(0),
      },
      index < photos.length - 1 && {
        icon: "arrow-right",
        label: "Move right",
        onPress: moveTo(index + 1),
      },
      {
        icon: "trash-can-outline",
        label: "Remove photo",
        onPress: () => field.handleChange(photos.filter(({ id }) => id !== photo.id)),
      },
    ];
    setSheet({
      title: `Photo ${index + 1}`,
      options: options.filter((option) => option !== false),
    });
  }

  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          uri={photo.uri}
          label={`Photo ${index + 1}`}
          onPress={() => openPhotoSheet(photo, index)}
        />
      ))}
      {freeSlotCount > 0 && (
        <AddPhotoTile label="Add a photo" isBusy={picking.isPicking} onPress={openAddSheet} />
      )}
      <AppText
        aria-live="polite"
        variant="bodySmall"
        color="onSurfaceVariant"
        style={[styles.hint, isStacked && styles.stackedHint]}
      >
        {statusText ??
          (photos.length === 0
            ? "Add up to 4 photos. The first one appears on your shelf."
            : "Tap a photo to read its label, move it or remove it.")}
      </AppText>
      {sheet && <OptionSheet {...sheet} onDismiss={() => setSheet(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  stackedHint: { flexBasis: "100%" },
});
