import { getLocales } from "expo-localization";
import { createContext, useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import type { Settings } from "@/lib/domain/settings";
import type { WishlistItem } from "@/lib/domain/wishlist-item";
import { logHandledError } from "@/lib/log";
import { Collection, type CollectionState } from "@/lib/store/collection";
import { selectEntries, selectEntry } from "@/lib/store/selectors";
import { useServices } from "./services-context";
import { useRequiredContext } from "./use-required-context";

const CollectionContext = createContext<Collection | undefined>(undefined);

export function CollectionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [collection] = useState(
    () => new Collection({ ...services, localeCurrency: getLocales()[0].currencyCode }),
  );
  useEffect(() => {
    collection.load().catch(logHandledError);
  }, [collection]);
  return <CollectionContext value={collection}>{children}</CollectionContext>;
}

export function useCollection(): Collection {
  return useRequiredContext(CollectionContext, "CollectionContext");
}

export function useCollectionState<Selected>(
  selector: (state: CollectionState) => Selected,
): Selected {
  return useStore(useCollection().store, selector);
}

export function useEntries(): readonly BottleEntry[] {
  return useCollectionState(selectEntries);
}

export function useEntry(bottleId: string): BottleEntry | undefined {
  return useCollectionState((state) => selectEntry(state, bottleId));
}

export function useSettings(): Settings {
  return useCollectionState((state) => state.settings);
}

export function useWishlist(): readonly WishlistItem[] {
  return useCollectionState((state) => state.wishlist);
}
