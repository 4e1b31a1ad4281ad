import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import { useServices } from "@/contexts/services-context";
import { useColors } from "@/hooks/use-colors";
import { useUpdateSettings } from "@/hooks/use-update-settings";
import { radii } from "@/lib/theme/metrics";
import { Row, RowGroup } from "../RowGroup";
import { DeleteAccountDialog } from "./DeleteAccountDialog";

/** Only a picture of a switch: its whole row is the control. */
function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.surface }]} />
    </View>
  );
}

export function PrivacySettings() {
  const { server } = useServices();
  const { analyticsEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isDeleteDialogOpen, setDeleteDialogOpen] = useState(false);
  return (
    <>
      <RowGroup title="Privacy">
        <Row
          role="switch"
          aria-checked={!analyticsEnabled}
          icon="chart-line"
          label="Opt out of analytics"
          description="Dramvine collects none either way"
          trailing={<SwitchIndicator isOn={!analyticsEnabled} />}
          onPress={() => updateSettings({ analyticsEnabled: !analyticsEnabled })}
        />
        {server && (
          <Row
            icon="trash-can-outline"
            label="Delete account and cloud photos"
            isDestructive
            onPress={() => setDeleteDialogOpen(true)}
          />
        )}
      </RowGroup>
      {isDeleteDialogOpen && <DeleteAccountDialog onDismiss={() => setDeleteDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radii.pill },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
});
