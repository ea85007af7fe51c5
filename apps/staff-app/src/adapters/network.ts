export interface NetworkAdapter {
  checkConnection(): Promise<boolean>;
  /** `listener` gets no initial call and may get duplicates. Returns the unsubscribe function. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
}
