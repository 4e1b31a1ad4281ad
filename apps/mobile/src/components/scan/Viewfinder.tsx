import { useRef, useState } from "react";
import { useServices } from "@/contexts/services-context";
import type { ImageFile } from "@/lib/domain/photo";
import type { CameraHandle } from "@/lib/services";
import { fixedColors } from "@/lib/theme/colors";
import { HeaderButton } from "../HeaderButton";
import { CameraAction, Shutter } from "./CameraButtons";
import { CameraFrame } from "./CameraFrame";

export interface CameraAlternatives {
  onPickFromLibrary: () => void;
  onEnterManually: () => void;
}

interface ViewfinderProps extends CameraAlternatives {
  /** The camera is held only while this is true. */
  isCameraActive: boolean;
  onCapture: (takePhoto: () => Promise<ImageFile | undefined>) => void;
  onCameraError: () => void;
}

export function Viewfinder({
  isCameraActive,
  onCapture,
  onCameraError,
  onPickFromLibrary,
  onEnterManually,
}: ViewfinderProps) {
  const { camera } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setReady] = useState(false);
  const [isTorchOn, setTorchOn] = useState(false);
  return (
    <CameraFrame
      picture={
        isCameraActive && (
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setReady(true)}
            onError={onCameraError}
          />
        )
      }
      caption="Fit the front label inside the frame"
      headerAction={
        <HeaderButton
          icon="flashlight"
          label={isTorchOn ? "Turn the torch off" : "Turn the torch on"}
          iconColor={isTorchOn ? fixedColors.mediaBackground : fixedColors.onMedia}
          containerColor={isTorchOn ? fixedColors.onMedia : undefined}
          onPress={() => setTorchOn(!isTorchOn)}
        />
      }
      controls={
        <>
          <CameraAction icon="image-outline" label="Library" onPress={onPickFromLibrary} />
          <Shutter
            isDisabled={!isReady}
            onPress={() => onCapture(async () => cameraRef.current?.takePhoto())}
          />
          <CameraAction icon="pencil-outline" label="Enter manually" onPress={onEnterManually} />
        </>
      }
    />
  );
}
