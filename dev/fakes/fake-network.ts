import type { NetworkMonitor } from "@/lib/services";

export class FakeNetwork implements NetworkMonitor {
  constructor(private isConnected = true) {}

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
  }
}
