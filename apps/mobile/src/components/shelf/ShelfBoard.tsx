import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";

/** The wooden board that illustrated bottles stand on. */
export function ShelfBoard() {
  return <View style={[styles.board, { backgroundColor: useColors().shelfWood }]} />;
}

const styles = StyleSheet.create({
  board: {
    alignSelf: "stretch",
    height: 6,
    marginTop: -3,
    borderRadius: 3,
    boxShadow: "0 4px 6px rgba(60, 30, 10, 0.22)",
  },
});
