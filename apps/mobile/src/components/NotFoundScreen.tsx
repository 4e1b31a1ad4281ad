import { router } from "expo-router";
import { AppButton } from "./AppButton";
import { IconTile } from "./IconTile";
import { MessageState } from "./MessageState";
import { StackScreen } from "./StackScreen";

/** `subject` is capitalized: "Bottle". */
export function NotFoundScreen({ subject }: { subject: string }) {
  return (
    <StackScreen title={subject}>
      <MessageState
        illustration={<IconTile name="bottle-wine-outline" isLarge />}
        title={`${subject} not found`}
        message="It may have been deleted, or the link may be out of date."
      >
        <AppButton label="Go to the Shelf" onPress={() => router.dismissTo("/")} />
      </MessageState>
    </StackScreen>
  );
}
