import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useSettings } from "@/contexts/collection-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { useWriteAction } from "@/hooks/use-write-action";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { IconTile } from "../IconTile";
import { Notice } from "../Notice";
import { BackupProgress } from "./BackupProgress";
import { useStackedLayout } from "../use-stacked-layout";

function openSignIn() {
  router.navigate("/account/sign-in");
}

export function PhotoBackupCard() {
  const { server } = useServices();
  const account = useAccount();
  const state = useAccountState();
  const { email } = useSettings();
  const showToast = useShowToast();
  const runWrite = useWriteAction();
  const isStacked = useStackedLayout();
  const hasAccount = state.status === "signed-in" || state.status === "expired";

  async function signOut() {
    await account.signOut();
    showToast({ message: "Signed out. Everything stays on this phone." });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name={hasAccount ? "cloud-upload-outline" : "cloud-off-outline"} />
        <View style={styles.title}>
          <AppText role="heading" variant="titleSmall">
            Photo backup
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
            {server ? (email ?? "Off") : "Not available in this version"}
          </AppText>
        </View>
        {hasAccount && !isStacked && (
          <AppButton
            mode="text"
            isCompact
            label="Sign out"
            onPress={() => runWrite(signOut)}
            style={styles.signOut}
          />
        )}
      </View>
      {state.status === "signed-in" && (
        <BackupProgress
          userId={state.context.userId}
          onRetry={() => state.queue.retryFailedJobs()}
        />
      )}
      {state.status === "expired" && (
        <Notice
          tone="info"
          message="Backup is paused. Sign in again to continue."
          action={{ label: "Sign in", onPress: openSignIn }}
        />
      )}
      {server && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          Signing in backs up photos only. Your bottles, tastings and wishlist stay on this phone.
        </AppText>
      )}
      {server && state.status === "signed-out" && (
        <AppButton isCompact label="Sign in" onPress={openSignIn} />
      )}
      {hasAccount && isStacked && (
        <AppButton mode="tonal" isCompact label="Sign out" onPress={() => runWrite(signOut)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  signOut: { marginHorizontal: -spacing.md },
});
