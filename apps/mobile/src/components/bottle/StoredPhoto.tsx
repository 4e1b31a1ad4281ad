import { Image, type ImageProps } from "expo-image";
import { StyleSheet } from "react-native";
import { useServices } from "@/contexts/services-context";
import type { Photo } from "@/lib/domain/photo";

interface StoredPhotoProps extends Pick<ImageProps, "contentFit" | "onLoadEnd"> {
  photo: Photo;
}

/** Fills its parent, which carries the accessibility label. */
export function StoredPhoto({ photo, ...props }: StoredPhotoProps) {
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
