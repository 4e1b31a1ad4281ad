import { useEffect, useRef, useState } from "react";
import { useCollection } from "@/contexts/collection-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { ImageFile } from "@/lib/domain/photo";
import type { ScanSuggestion } from "@/lib/label/label-types";
import { logHandledError } from "@/lib/log";
import { scanLabel } from "@/lib/scan/read-label";
import { selectProducers } from "@/lib/store/selectors";

/** Gets a photo and reads it. A canceled scan, or one whose screen has closed, deletes its photo and reports nothing. */
export function useLabelScan(
  onScanned: (image: ImageFile, suggestion: ScanSuggestion | undefined) => void,
) {
  const services = useServices();
  const collection = useCollection();
  const showToast = useShowToast();
  const [imageBeingRead, setImageBeingRead] = useState<ImageFile>();
  const activeScanRef = useRef<AbortController>(undefined);

  useEffect(() => () => activeScanRef.current?.abort(), []);

  function cancelScan() {
    activeScanRef.current?.abort();
    activeScanRef.current = undefined;
    setImageBeingRead(undefined);
  }

  async function runScan(getImage: () => Promise<ImageFile | undefined>, signal: AbortSignal) {
    const image = await getImage();
    if (!image) return cancelScan();
    setImageBeingRead(image);
    const suggestion = await scanLabel(services, image.uri, selectProducers(collection.getState()));
    if (signal.aborted)
      await services.photoFiles.deleteTemporaryFile(image.uri).catch(logHandledError);
    else onScanned(image, suggestion);
  }

  function startScan(getImage: () => Promise<ImageFile | undefined>) {
    if (activeScanRef.current) return;
    activeScanRef.current = new AbortController();
    runScan(getImage, activeScanRef.current.signal).catch((error: unknown) => {
      logHandledError(error);
      cancelScan();
      showToast({ message: "Couldn't use that photo. Try again." });
    });
  }

  return { imageBeingRead, startScan, cancelScan };
}
