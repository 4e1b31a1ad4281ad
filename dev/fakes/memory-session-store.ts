import type { SignedInUser } from "@/lib/api/api-client";
import type { SessionStore } from "@/lib/services";

export class MemorySessionStore implements SessionStore {
  constructor(public session?: SignedInUser) {}

  async read(): Promise<SignedInUser | undefined> {
    return this.session;
  }

  async write(session: SignedInUser): Promise<void> {
    this.session = session;
  }

  async clear(): Promise<void> {
    this.session = undefined;
  }
}
