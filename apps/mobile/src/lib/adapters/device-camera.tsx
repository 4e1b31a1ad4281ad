import { Camera as ExpoCamera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { logHandledError } from "../log";
import type { Camera, CameraPreviewProps } from "../services";
import { devicePhotoFiles } from "./device-photo-files";
import { resizeImage } from "./resize-image";

function DeviceCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraViewRef.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) throw new Error("takePhoto() requires a mounted camera preview");
      // The camera writes a full-size file to the cache and never deletes it.
      return resizeImage(picture.uri).finally(() =>
        devicePhotoFiles.deleteTemporaryFile(picture.uri).catch(logHandledError),
      );
    },
  }));
  return (
    <CameraView
      ref={cameraViewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Preview: DeviceCameraPreview,
};
