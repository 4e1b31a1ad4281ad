import { Redirect } from "expo-router";
import { RecoveryList } from "@/components/settings/RecoveryList";
import { StackScreen } from "@/components/StackScreen";
import { useAccountState } from "@/contexts/account-context";

export default function RecoverScreen() {
  const state = useAccountState();
  if (state.status === "signed-out" || state.status === "expired")
    return <Redirect href="/account/sign-in" />;
  return (
    <StackScreen title="Recover from your photos">
      {state.status === "signed-in" && <RecoveryList context={state.context} />}
    </StackScreen>
  );
}
