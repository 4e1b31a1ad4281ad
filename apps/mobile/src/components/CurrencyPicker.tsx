import { useState } from "react";
import { FlatList, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { searchCurrencies, type Currency } from "@/lib/domain/currencies";
import { SCREEN_MARGIN, spacing } from "@/lib/theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { NoMatchesState } from "./NoMatchesState";
import { SearchField } from "./SearchField";
import { StackScreen } from "./StackScreen";
import { Touchable } from "./Touchable";

interface CurrencyPickerProps {
  selectedCode: string;
  onSelect: (code: string) => void;
  onDismiss: () => void;
}

/** Visible while it is mounted. */
export function CurrencyPicker({ selectedCode, onSelect, onDismiss }: CurrencyPickerProps) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");

  function renderCurrency({ item: { code, name } }: { item: Currency }) {
    return (
      <Touchable
        role="radio"
        aria-label={`${code}, ${name}`}
        aria-checked={code === selectedCode}
        onPress={() => {
          onDismiss();
          onSelect(code);
        }}
        style={styles.row}
      >
        <AppText variant="titleSmall" style={styles.code}>
          {code}
        </AppText>
        <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.name}>
          {name}
        </AppText>
        {code === selectedCode && <Icon name="check-circle" color="primary" />}
      </Touchable>
    );
  }

  return (
    <Modal
      aria-label="Currency"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <StackScreen title="Currency" exitButton="close" onExit={onDismiss}>
        <View style={styles.search}>
          <SearchField
            label="Search currencies"
            placeholder="Code, name or country"
            value={query}
            onChange={setQuery}
          />
        </View>
        <FlatList
          data={searchCurrencies(query, selectedCode)}
          keyExtractor={(currency) => currency.code}
          renderItem={renderCurrency}
          initialNumToRender={16}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          ListEmptyComponent={
            <NoMatchesState
              message="Try a three-letter code such as EUR."
              clearLabel="Show all currencies"
              onClear={() => setQuery("")}
            />
          }
        />
      </StackScreen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN + spacing.xs,
  },
  code: { minWidth: 48 },
  name: { flex: 1 },
});
