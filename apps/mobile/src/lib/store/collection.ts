import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createDefaultSettings, settingsSchema, type Settings } from "../domain/settings";
import { wishlistItemSchema, type WishlistItem } from "../domain/wishlist-item";
import type { PhotoFileStore, Services } from "../services";
import { createTimeSlicer } from "../time-slice";
import { GuardedStorage, UnreadableValueError, type UnreadableReason } from "./guarded-storage";
import { EMPTY_SHARD, getShardKey, SHARD_KEYS, shardSchema, type Shard } from "./shard";

export const SETTINGS_KEY = "settings";
export const WISHLIST_KEY = "wishlist";

const wishlistSchema = wishlistItemSchema.array();

/** Reads per batch: enough to hide the storage latency, few enough to parse within a time slice. */
const READ_BATCH_SIZE = 8;

export interface CollectionState {
  isLoaded: boolean;
  shardsByKey: Readonly<Record<string, Shard>>;
  wishlist: readonly WishlistItem[];
  settings: Settings;
  unreadableKeys: ReadonlyMap<string, UnreadableReason>;
}

export type CollectionDependencies = Pick<Services, "storage" | "photoFiles" | "createId"> & {
  localeCurrency: string | null;
};

/**
 * Everything that the app stores. Updates run one at a time, and the state changes only after
 * the write has succeeded, so the screens never show data that a restart would lose.
 */
export class Collection {
  readonly store: StoreApi<CollectionState>;
  readonly photoFiles: PhotoFileStore;
  readonly createId: () => string;
  private readonly storage: GuardedStorage;
  private readonly mutex = new Mutex();

  constructor({ storage, photoFiles, createId, localeCurrency }: CollectionDependencies) {
    this.storage = new GuardedStorage(storage);
    this.photoFiles = photoFiles;
    this.createId = createId;
    this.store = createStore<CollectionState>(() => ({
      isLoaded: false,
      shardsByKey: {},
      wishlist: [],
      settings: createDefaultSettings(localeCurrency),
      unreadableKeys: new Map(),
    }));
  }

  getState(): CollectionState {
    return this.store.getState();
  }

  /** Loads every readable value and lists the others in `unreadableKeys`. Call it again to retry. */
  load(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.loadIndex();
      const settings = await this.storage.read(SETTINGS_KEY, settingsSchema);
      if (settings) this.store.setState({ settings });
      const wishlist = await this.storage.read(WISHLIST_KEY, wishlistSchema);
      if (wishlist) this.store.setState({ wishlist });
      const shardsByKey = await this.readShards();
      await this.storage.updateIndex();
      this.store.setState({
        isLoaded: true,
        shardsByKey,
        unreadableKeys: this.storage.getUnreadableKeys(),
      });
    });
  }

  /** An id whose shard can be written. */
  createBottleId(): string {
    const { unreadableKeys } = this.getState();
    if (SHARD_KEYS.every((key) => unreadableKeys.has(key))) {
      throw new UnreadableValueError(`all ${SHARD_KEYS.length} shards are unreadable`);
    }
    let bottleId = this.createId();
    while (unreadableKeys.has(getShardKey(bottleId))) bottleId = this.createId();
    return bottleId;
  }

  /** One atomic write. Nothing is written when `update` returns its argument. */
  updateShard(shardKey: string, update: (shard: Shard) => Shard): Promise<void> {
    return this.updateShards([shardKey], update);
  }

  /** One write per shard, and one state change for all that were written, even when a later one fails. */
  updateShards(
    shardKeys: string[],
    update: (shard: Shard, shardKey: string) => Shard,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    return this.runUpdate(async ({ shardsByKey }) => {
      const writtenShardsByKey: Record<string, Shard> = {};
      const yieldIfSliceElapsed = createTimeSlicer();
      try {
        for (const [index, shardKey] of shardKeys.entries()) {
          await yieldIfSliceElapsed();
          const previousShard = shardsByKey[shardKey] ?? EMPTY_SHARD;
          const shard = update(previousShard, shardKey);
          if (shard === previousShard) continue;
          await this.storage.write(shardKey, shard);
          writtenShardsByKey[shardKey] = shard;
          onProgress?.((index + 1) / shardKeys.length);
        }
      } finally {
        if (Object.keys(writtenShardsByKey).length > 0)
          this.store.setState({ shardsByKey: { ...shardsByKey, ...writtenShardsByKey } });
      }
    });
  }

  updateWishlist(update: (items: readonly WishlistItem[]) => WishlistItem[]): Promise<void> {
    return this.runUpdate(async (state) => {
      const wishlist = update(state.wishlist);
      await this.storage.write(WISHLIST_KEY, wishlist);
      this.store.setState({ wishlist });
    });
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.runUpdate(async (state) => {
      const settings = settingsSchema.parse({ ...state.settings, ...changes });
      await this.storage.write(SETTINGS_KEY, settings);
      this.store.setState({ settings });
    });
  }

  private runUpdate(update: (state: CollectionState) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => {
      const state = this.getState();
      if (!state.isLoaded) throw new Error("load() must be called before an update");
      return update(state);
    });
  }

  private async readShards(): Promise<Record<string, Shard>> {
    const shardsByKey = { ...this.getState().shardsByKey };
    const yieldIfSliceElapsed = createTimeSlicer();
    for (let startIndex = 0; startIndex < SHARD_KEYS.length; startIndex += READ_BATCH_SIZE) {
      const keys = SHARD_KEYS.slice(startIndex, startIndex + READ_BATCH_SIZE).filter(
        (key) => !shardsByKey[key],
      );
      const shards = await Promise.all(keys.map((key) => this.storage.read(key, shardSchema)));
      keys.forEach((key, index) => {
        if (shards[index]) shardsByKey[key] = shards[index];
      });
      await yieldIfSliceElapsed();
    }
    return shardsByKey;
  }
}
