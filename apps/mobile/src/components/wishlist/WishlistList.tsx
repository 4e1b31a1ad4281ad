import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useBottlePrefill } from "@/contexts/bottle-prefill-context";
import { useSettings } from "@/contexts/collection-context";
import { useWishlistDeletion } from "@/hooks/use-wishlist-deletion";
import { useWriteAction } from "@/hooks/use-write-action";
import type { WishlistItem } from "@/lib/domain/wishlist-item";
import { openBottle } from "@/lib/navigation";
import { spacing } from "@/lib/theme/metrics";
import { BottleCard } from "../bottle/BottleCard";
import { CardList } from "../CardList";
import { NoMatchesState } from "../NoMatchesState";
import { SectionLabel } from "../SectionLabel";
import { isBottleEntry, useWishlistRows, type WishlistRow } from "./use-wishlist-rows";
import { WishlistCard } from "./WishlistCard";

function openEditForm(item: WishlistItem) {
  router.navigate(`/wishlist/${item.id}`);
}

function getRowKey(row: WishlistRow): string {
  if (typeof row === "string") return row;
  return isBottleEntry(row) ? row.bottle.id : row.id;
}

export function WishlistList({ query, onClearQuery }: { query: string; onClearQuery: () => void }) {
  const { proofUnit } = useSettings();
  const { rows, hasNoMatches } = useWishlistRows(query);
  const { openBottleForm } = useBottlePrefill();
  const runWrite = useWriteAction();
  const deleteWithUndo = useWishlistDeletion();
  const deleteItem = (item: WishlistItem) => runWrite(() => deleteWithUndo(item), item.id);

  function moveToShelf(item: WishlistItem) {
    openBottleForm({
      source: "wishlist",
      bottle: { ...item, notes: item.note },
      wishlistItemId: item.id,
    });
  }

  function renderRow({ item: row }: { item: WishlistRow }) {
    if (typeof row === "string") return <SectionLabel style={styles.heading}>{row}</SectionLabel>;
    if (isBottleEntry(row))
      return <BottleCard entry={row} proofUnit={proofUnit} onPress={openBottle} />;
    return (
      <WishlistCard item={row} onEdit={openEditForm} onGotIt={moveToShelf} onDelete={deleteItem} />
    );
  }

  return (
    <CardList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListEmptyComponent={
        hasNoMatches ? (
          <NoMatchesState
            message="It isn't on your wishlist, and you haven't had it."
            clearLabel="Show my wishlist"
            onClear={onClearQuery}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.sm } });
