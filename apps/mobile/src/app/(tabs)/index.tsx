import { useDeferredValue, useState } from "react";
import { AddButton } from "@/components/AddButton";
import { AddBottleSheet } from "@/components/shelf/AddBottleSheet";
import { EmptyShelf } from "@/components/shelf/EmptyShelf";
import { ShelfHeaderActions } from "@/components/shelf/ShelfHeaderActions";
import { ShelfList } from "@/components/shelf/ShelfList";
import { TabScreen } from "@/components/TabScreen";
import { useEntries } from "@/contexts/collection-context";

export default function ShelfScreen() {
  // Deferred, so that sorting does not delay a save on the screen above this one.
  const entries = useDeferredValue(useEntries());
  const [isAddSheetOpen, setAddSheetOpen] = useState(false);
  const openAddSheet = () => setAddSheetOpen(true);
  return (
    <TabScreen title="Shelf" actions={entries.length > 0 && <ShelfHeaderActions />}>
      {entries.length === 0 ? (
        <EmptyShelf onAdd={openAddSheet} />
      ) : (
        <>
          <ShelfList entries={entries} />
          <AddButton accessibilityLabel="Add a bottle" onPress={openAddSheet} />
        </>
      )}
      {isAddSheetOpen && <AddBottleSheet onDismiss={() => setAddSheetOpen(false)} />}
    </TabScreen>
  );
}
