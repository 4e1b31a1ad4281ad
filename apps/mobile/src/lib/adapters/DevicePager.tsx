import { StyleSheet } from "react-native";
import PagerView from "react-native-pager-view";
import type { PagerProps } from "../services";

export function DevicePager({ initialPageIndex, onPageChange, children }: PagerProps) {
  return (
    <PagerView
      style={styles.pager}
      initialPage={initialPageIndex}
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
