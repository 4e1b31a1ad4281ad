import { StyleSheet, View } from "react-native";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { IconTile } from "../IconTile";
import { InlineMessageState } from "../MessageState";
import { Notice } from "../Notice";
import { ScreenFooter } from "../ScreenFooter";
import { ScreenScroll } from "../ScreenScroll";

const SOURCES = {
  CellarTracker: "My Cellar, List, Inventory, Bottles or Notes",
  Vivino: "cellar.csv first, then your history and wishlist",
  "InVintory and Whiskybase": "The collection export",
  "Your own spreadsheet": "Saved as CSV, with a heading on each column",
};

export function ImportIntroduction({
  refusal,
  onChooseFile,
}: {
  refusal: string | undefined;
  onChooseFile: () => void;
}) {
  return (
    <>
      <ScreenScroll>
        <InlineMessageState
          illustration={<IconTile name="tray-arrow-down" isLarge />}
          title="Bring your collection"
          message="Choose a CSV or TSV file. You'll see a preview before anything is added."
        />
        <Card style={styles.sources}>
          {Object.entries(SOURCES).map(([name, files]) => (
            <View key={name}>
              <AppText variant="titleSmall">{name}</AppText>
              <AppText color="onSurfaceVariant">{files}</AppText>
            </View>
          ))}
        </Card>
      </ScreenScroll>
      <ScreenFooter notice={refusal !== undefined && <Notice message={refusal} />}>
        <AppButton label="Choose a file" onPress={onChooseFile} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ sources: { gap: spacing.md } });
