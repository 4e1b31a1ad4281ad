import { useEffect, useImperativeHandle } from "react";
import type { Camera, CameraPreviewProps } from "@/lib/services";

export const CAPTURED_IMAGE = { uri: "file:///cache/captured.jpg", width: 1200, height: 1600 };

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => CAPTURED_IMAGE }));
  useEffect(onReady, [onReady]);
  return null;
}

export class FakeCamera implements Camera {
  readonly Preview = FakeCameraPreview;

  constructor(public isPermissionGranted = true) {}

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }
}
