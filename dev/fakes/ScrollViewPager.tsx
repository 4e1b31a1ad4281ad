import { useRef, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import type { PagerProps } from "@/lib/services";

/** Replaces react-native-pager-view, whose import fails the browser bundle. */
export function ScrollViewPager({ initialPageIndex, onPageChange, children }: PagerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const pageIndexRef = useRef(initialPageIndex);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });

  function scrollToCurrentPage() {
    scrollViewRef.current?.scrollTo({ x: pageIndexRef.current * pageSize.width, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (pageSize.width === 0) return;
    const pageIndex = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    if (pageIndex === pageIndexRef.current) return;
    pageIndexRef.current = pageIndex;
    onPageChange(pageIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      style={styles.pager}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
      onContentSizeChange={scrollToCurrentPage}
      onScroll={handleScroll}
    >
      {children.map((page) => (
        <View key={page.key} style={pageSize}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
