import {
  deleteWishlistItem,
  putWishlistItem,
  saveWishlistItem,
} from "@/lib/store/wishlist-actions";
import type { CommandFactory } from "./command";

function buildItemInput(producer: string, note?: string) {
  return { kind: "wine", priority: "normal", producer, note } as const;
}

export const WISHLIST_COMMANDS = {
  addWishlistItem: ({ collection, label }) => ({
    write: () => saveWishlistItem(collection, buildItemInput(label)),
    updateModel({ wishlist }) {
      wishlist[label] = {};
    },
  }),

  editWishlistItem: ({ collection, label, wishlistItem: item }) =>
    item && {
      write: () => saveWishlistItem(collection, buildItemInput(item.producer, label), item),
      updateModel({ wishlist }) {
        wishlist[item.producer] = { note: label };
      },
    },

  deleteWishlistItem: ({ collection, undoable, wishlistItem: item }) =>
    item && {
      async write() {
        await deleteWishlistItem(collection, item.id);
        undoable.deletedItem = item;
      },
      updateModel: ({ wishlist }) => delete wishlist[item.producer],
    },

  undoWishlistDeletion: ({ collection, undoable: { deletedItem: item } }) =>
    item && {
      write: () => putWishlistItem(collection, item),
      updateModel({ wishlist }) {
        wishlist[item.producer] = { note: item.note, importId: item.importId };
      },
    },
} satisfies Record<string, CommandFactory>;
