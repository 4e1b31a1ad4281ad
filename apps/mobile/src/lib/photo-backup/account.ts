import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import { ApiClient, type Credentials } from "../api/api-client";
import { hasStatus } from "../api/api-error";
import { removeRemoteUser } from "../domain/upload-state";
import { logHandledError } from "../log";
import type { Services } from "../services";
import type { Collection } from "../store/collection";
import { mapPhotos } from "../store/shard";
import { listShardPhotos } from "./backup-jobs";
import { BackupQueue } from "./backup-queue";
import type { Clock } from "./clock";
import type { JobContext } from "./run-job";

export type AccountState =
  | { status: "loading" | "signed-out" | "expired" }
  | { status: "signed-in"; context: JobContext; queue: BackupQueue };

type AccountDependencies = Pick<Services, "server" | "network" | "sessionStore"> & {
  collection: Collection;
  clock: Clock;
};

/** Signing in and out. Only the signed-in state has a client and a queue, so no other sends a request. */
export class Account {
  readonly store = createStore<AccountState>(() => ({ status: "loading" }));
  private readonly jobMutex = new Mutex();

  constructor(private readonly dependencies: AccountDependencies) {}

  /** Continues the stored session. Call it after the collection has loaded. */
  async restoreSession(): Promise<void> {
    const { collection, sessionStore, server } = this.dependencies;
    const { userId } = collection.getState().settings;
    // The iOS keychain outlives an uninstall, so a token alone does not mean signed in.
    if (!userId || !server) return this.setState({ status: "signed-out" });
    const initialState = this.store.getState();
    const session = await sessionStore.read().catch(logHandledError);
    // After `close` during the read, nothing would stop a new queue.
    if (this.store.getState() !== initialState) return;
    if (session && session.userId === userId) this.startSession(userId, session.token);
    else this.setState({ status: "expired" });
  }

  async signIn(action: "logIn" | "register", credentials: Credentials): Promise<void> {
    const { collection, sessionStore } = this.dependencies;
    const session = await this.createClient()[action](credentials);
    await sessionStore.write(session);
    await collection.updateSettings({
      userId: session.userId,
      email: credentials.email,
      lastUploadError: undefined,
    });
    this.startSession(session.userId, session.token);
  }

  /** Works offline. The token then stays valid on the server until it expires, but no longer exists here. */
  async signOut(): Promise<void> {
    const state = this.store.getState();
    await this.clearSession();
    if (state.status === "signed-in") state.context.client.logOut().catch(logHandledError);
  }

  /** Resolves only when the server has confirmed the deletion. */
  async deleteAccount(): Promise<void> {
    const state = this.store.getState();
    if (state.status !== "signed-in")
      throw new Error(`status must be "signed-in", received "${state.status}"`);
    try {
      await state.context.client.deleteAccount();
    } catch (error) {
      this.expireIfUnauthorized(state.context, error);
      throw error;
    }
    // Another account may have signed in during the request.
    if (this.dependencies.collection.getState().settings.userId === state.context.userId) {
      this.setState({ status: "signed-out" });
      // The account is gone whatever happens here, and leftover state belongs to an id that never returns.
      await this.clearSession().catch(logHandledError);
    }
    this.jobMutex
      .runExclusive(() => this.removeAccountRecords(state.context.userId))
      .catch(logHandledError);
  }

  /** Call it with the error of a request that was sent with `context`. */
  expireIfUnauthorized(context: JobContext, error: unknown): void {
    const state = this.store.getState();
    if (hasStatus(error, 401) && state.status === "signed-in" && state.context === context) {
      this.setState({ status: "expired" });
    }
  }

  /** Stops the queue without changing what is stored. */
  close(): void {
    this.setState({ status: "loading" });
  }

  private createClient(token?: string): ApiClient {
    const { server } = this.dependencies;
    if (!server) throw new Error("server is undefined in this build");
    return new ApiClient(server, token);
  }

  private startSession(userId: string, token: string): void {
    const { collection, network, clock } = this.dependencies;
    const context = { collection, userId, client: this.createClient(token) };
    const onUnauthorized = () => this.setState({ status: "expired" });
    const queue = new BackupQueue({
      ...context,
      network,
      clock,
      jobMutex: this.jobMutex,
      onUnauthorized,
    });
    this.setState({ status: "signed-in", context, queue });
    queue.start();
  }

  private async clearSession(): Promise<void> {
    const { collection, sessionStore } = this.dependencies;
    await collection.updateSettings({
      userId: undefined,
      email: undefined,
      lastUploadError: undefined,
    });
    this.setState({ status: "signed-out" });
    await sessionStore.clear().catch(logHandledError);
  }

  private async removeAccountRecords(userId: string): Promise<void> {
    const { collection } = this.dependencies;
    for (const shardKey of Object.keys(collection.getState().shardsByKey)) {
      await collection.updateShard(shardKey, (shard) => {
        if (listShardPhotos(shard).length + shard.remoteDeletes.length === 0) return shard;
        return {
          ...mapPhotos(shard, (photo) => removeRemoteUser(photo, userId)),
          remoteDeletes: shard.remoteDeletes.filter(
            (remoteDelete) => remoteDelete.userId !== userId,
          ),
        };
      });
    }
  }

  private setState(state: AccountState): void {
    const previousState = this.store.getState();
    if (previousState.status === "signed-in") previousState.queue.stop();
    this.store.setState(state, true);
  }
}
