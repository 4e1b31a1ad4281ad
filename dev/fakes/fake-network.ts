import type { NetworkMonitor } from "@/lib/services";

export class FakeNetwork implements NetworkMonitor {
  private readonly reconnectListeners = new Set<() => void>();

  constructor(private isConnected = true) {}

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  onReconnect(listener: () => void): () => void {
    this.reconnectListeners.add(listener);
    return () => this.reconnectListeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    if (isOnline) this.reconnectListeners.forEach((listener) => listener());
  }
}
