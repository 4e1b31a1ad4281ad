import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { z } from "zod";
import { CameraUnavailable } from "@/components/scan/CameraUnavailable";
import { ReadingLabel } from "@/components/scan/ReadingLabel";
import { useCameraPermission } from "@/components/scan/use-camera-permission";
import { useLabelScan } from "@/components/scan/use-label-scan";
import { Viewfinder } from "@/components/scan/Viewfinder";
import { useBottlePrefill } from "@/contexts/bottle-prefill-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { calendarDateSchema, currencySchema } from "@/lib/domain/field-schemas";
import { LABEL_FAILURE_MESSAGE } from "@/lib/scan/read-label";

/** What "Save & scan next" carries over from the previous bottle. */
const purchaseParamsSchema = z
  .object({ purchaseDate: calendarDateSchema, currency: currencySchema })
  .partial()
  .catch({});

export default function ScanScreen() {
  const purchase = purchaseParamsSchema.parse(useLocalSearchParams());
  const { photoPicker, createId } = useServices();
  const { openBottleForm } = useBottlePrefill();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const isPermissionGranted = useCameraPermission();
  const [hasCameraFailed, setCameraFailed] = useState(false);
  const { imageBeingRead, startScan, cancelScan } = useLabelScan((image, suggestion) => {
    if (!suggestion) showToast({ message: LABEL_FAILURE_MESSAGE });
    openBottleForm(
      { source: "scan", bottle: purchase, photos: [{ ...image, id: createId() }], suggestion },
      "replace",
    );
  });
  const alternatives = {
    onPickFromLibrary: () => startScan(async () => (await photoPicker.pickFromLibrary(1))[0]),
    onEnterManually: () => openBottleForm({ source: "manual", bottle: purchase }, "replace"),
  };

  if (imageBeingRead) return <ReadingLabel imageUri={imageBeingRead.uri} onCancel={cancelScan} />;
  if (isPermissionGranted === false) return <CameraUnavailable reason="denied" {...alternatives} />;
  if (hasCameraFailed) return <CameraUnavailable reason="failed" {...alternatives} />;
  return (
    <Viewfinder
      isCameraActive={isFocused && isPermissionGranted === true}
      onCapture={startScan}
      onCameraError={() => setCameraFailed(true)}
      {...alternatives}
    />
  );
}
