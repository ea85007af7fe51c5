import type { NetworkAdapter } from '@chalkline/staff-app/adapters';

export class FakeNetwork implements NetworkAdapter {
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private isConnected = true;

  async checkConnection(): Promise<boolean> {
    return this.isConnected;
  }

  subscribeToConnection(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
