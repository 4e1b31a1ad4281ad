import type { BottleEntry } from "@/lib/domain/bottle-entry";
import type { BottleStatus } from "@/lib/domain/bottle-types";
import type { WishlistItem } from "@/lib/domain/wishlist-item";
import type { Collection } from "@/lib/store/collection";
import type { EntryChange } from "@/lib/store/entry-writes";
import type { CollectionModel } from "./collection-model";

export const TASTING_DATE = "2024-03-01";

export interface CommandContext {
  collection: Collection;
  stepNumber: number;
  /** Text that no other step uses. */
  label: string;
  status: BottleStatus;
  quantity: number;
  photoCount: number;
  entries: readonly BottleEntry[];
  /** The bottle to act on. Undefined when there is none, like `wishlistItem`. */
  entry: BottleEntry | undefined;
  wishlistItem: WishlistItem | undefined;
  /** What the Undo toasts hold. A restart clears it. */
  undoable: { statusChange?: EntryChange; deletedItem?: WishlistItem };
}

/** A user action on the real store, and its expected effect. */
export interface Command {
  write: () => Promise<unknown>;
  updateModel: (model: CollectionModel) => void;
  /** True when the action writes several storage keys, so that a failure may store a part of it. */
  spansKeys?: boolean;
}

/** Returns undefined when the action has no record to act on. */
export type CommandFactory = (context: CommandContext) => Command | undefined;
