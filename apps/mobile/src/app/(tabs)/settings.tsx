import Constants from "expo-constants";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { ScreenScroll } from "@/components/ScreenScroll";
import { CollectionSettings } from "@/components/settings/CollectionSettings";
import { DisplaySettings } from "@/components/settings/DisplaySettings";
import { PhotoBackupCard } from "@/components/settings/PhotoBackupCard";
import { PrivacySettings } from "@/components/settings/PrivacySettings";
import { RecoveryRow } from "@/components/settings/RecoveryRow";
import { TabScreen } from "@/components/TabScreen";
import { UnreadableDataNotice } from "@/components/UnreadableDataNotice";
import { useAccountState } from "@/contexts/account-context";

export default function SettingsScreen() {
  const accountState = useAccountState();
  return (
    <TabScreen title="Settings">
      <ScreenScroll>
        <UnreadableDataNotice />
        <PhotoBackupCard />
        {accountState.status === "signed-in" && <RecoveryRow context={accountState.context} />}
        <DisplaySettings />
        <CollectionSettings />
        <PrivacySettings />
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.version}>
          Dramvine {Constants.expoConfig?.version}
        </AppText>
      </ScreenScroll>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: "center" } });
