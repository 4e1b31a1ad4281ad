import { useServices } from "@/contexts/services-context";
import { logHandledError } from "@/lib/log";
import { AppButton } from "../AppButton";
import { IconTile } from "../IconTile";
import { MessageState } from "../MessageState";
import { StackScreen } from "../StackScreen";
import type { CameraAlternatives } from "./Viewfinder";

const EXPLANATIONS = {
  denied: {
    title: "Camera access is off",
    message:
      "Dramvine uses the camera only to photograph labels. You can turn it on in your phone's Settings.",
  },
  failed: {
    title: "The camera didn't start",
    message: "Another app may be using it. You can still choose a photo or type the details.",
  },
};

export function CameraUnavailable({
  reason,
  onPickFromLibrary,
  onEnterManually,
}: CameraAlternatives & { reason: keyof typeof EXPLANATIONS }) {
  const { openSystemSettings } = useServices();
  return (
    <StackScreen title="Scan label" exitButton="close">
      <MessageState
        illustration={<IconTile name="camera-off-outline" isLarge />}
        {...EXPLANATIONS[reason]}
      >
        {reason === "denied" && (
          <AppButton
            label="Open Settings"
            onPress={() => void openSystemSettings().catch(logHandledError)}
          />
        )}
        <AppButton
          mode="tonal"
          icon="image-outline"
          label="Choose from library"
          onPress={onPickFromLibrary}
        />
        <AppButton mode="text" label="Enter manually" onPress={onEnterManually} />
      </MessageState>
    </StackScreen>
  );
}
