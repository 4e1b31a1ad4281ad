import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import { FlatList, StyleSheet, type FlatListProps } from "react-native";
import { ADD_BUTTON_CLEARANCE, SCREEN_MARGIN } from "@/lib/theme/metrics";

/** A screen-wide list that mounts only the rows near the viewport. Rows bring their own bottom margin. */
export function CardList<Item>(props: FlatListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={5}
      // On Android, clipping takes the focus from a text input in the header.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: ADD_BUTTON_CLEARANCE },
});
