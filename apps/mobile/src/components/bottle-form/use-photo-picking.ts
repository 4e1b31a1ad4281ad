import { useEffect, useRef, useState } from "react";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { DraftPhoto, ImageFile } from "@/lib/domain/photo";
import { logHandledError } from "@/lib/log";
import { CameraPermissionError } from "@/lib/services";

/** Adds photos to a form. Their temporary files are deleted when the form closes; saving has copied them by then. */
export function usePhotoPicking(
  onAdd: (photos: DraftPhoto[]) => void,
  initialTemporaryUris: string[],
) {
  const { photoPicker, photoFiles, createId, openSystemSettings } = useServices();
  const showToast = useShowToast();
  const [isPicking, setPicking] = useState(false);
  const temporaryUrisRef = useRef([...initialTemporaryUris]);

  useEffect(() => {
    const temporaryUris = temporaryUrisRef.current;
    return () => {
      for (const uri of temporaryUris) photoFiles.deleteTemporaryFile(uri).catch(logHandledError);
    };
  }, [photoFiles]);

  function showPickingError(error: unknown) {
    if (error instanceof CameraPermissionError) {
      const onPress = () => void openSystemSettings().catch(logHandledError);
      showToast({ message: "Camera access is off", action: { label: "Open Settings", onPress } });
      return;
    }
    logHandledError(error);
    showToast({ message: "Couldn't add that photo. Try another one." });
  }

  function addImages(pendingImages: Promise<ImageFile[]>) {
    setPicking(true);
    pendingImages
      .then((images) => {
        temporaryUrisRef.current.push(...images.map((image) => image.uri));
        onAdd(images.map((image) => ({ ...image, id: createId() })));
      })
      .catch(showPickingError)
      .finally(() => setPicking(false));
  }

  return {
    isPicking,
    takePhoto: () => addImages(photoPicker.takePhoto()),
    pickFromLibrary: (maxCount: number) => addImages(photoPicker.pickFromLibrary(maxCount)),
  };
}
