import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState } from "react";
import { AppDialog } from "../AppDialog";

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** The screen cannot be left during a write, because a failure has to be shown on it. */
  isSaving: boolean;
}

/** Asks before the screen is left by any means: its button, a gesture or Android back. */
export function UnsavedChangesGuard({ hasUnsavedChanges, isSaving }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges || isSaving, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });
  if (!blockedAction) return null;

  function discardChanges(action: NavigationAction) {
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return (
    <AppDialog
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      actions={[
        { label: "Discard", mode: "destructive", onPress: () => discardChanges(blockedAction) },
      ]}
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
