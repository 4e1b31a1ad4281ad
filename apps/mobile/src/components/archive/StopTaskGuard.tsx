import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState } from "react";
import { AppDialog } from "../AppDialog";

const CONTENT_BY_TASK = {
  backup: { title: "Stop the backup?", message: "No backup file will be saved." },
  restore: {
    title: "Stop restoring?",
    message: "What's been restored so far stays. Restore the same file later to finish.",
  },
};

/** While it is mounted, asks before the screen is left, which stops `task`. */
export function StopTaskGuard({ task }: { task: keyof typeof CONTENT_BY_TASK }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function leaveScreen(action: NavigationAction) {
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return (
    <AppDialog
      {...CONTENT_BY_TASK[task]}
      actions={[{ label: "Stop and leave", onPress: () => leaveScreen(blockedAction) }]}
      dismissLabel="Keep going"
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
