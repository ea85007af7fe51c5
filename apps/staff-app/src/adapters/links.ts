export interface LinksAdapter {
  /** Reports the URL that launched the app, if any, and each URL that opens it later. */
  subscribeToLinks(listener: (url: string) => void): () => void;
  /** Opens `url` in the in-app browser. */
  openBrowser(url: string): Promise<void>;
}
