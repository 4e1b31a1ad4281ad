import { Image, type ImageProps } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import type { Photo } from "@/lib/domain/photo";
import { Icon } from "../Icon";

interface StoredPhotoProps extends Pick<ImageProps, "contentFit"> {
  photo: Photo;
}

function PhotoImage({ photo, ...props }: StoredPhotoProps & { onError: () => void }) {
  const { photoFiles } = useServices();
  return (
    <Image
      {...props}
      source={{ uri: photoFiles.resolveUri(photo.localUri) }}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent, which carries the accessibility label. A missing file is tried again when its record changes. */
export function StoredPhoto(props: StoredPhotoProps) {
  const [missingPhoto, setMissingPhoto] = useState<Photo>();
  if (missingPhoto !== props.photo)
    return <PhotoImage {...props} onError={() => setMissingPhoto(props.photo)} />;
  return (
    <View style={styles.placeholder}>
      <Icon name="image-off-outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
});
