import type { LinksAdapter } from '@chalkline/staff-app/adapters';

export class FakeLinks implements LinksAdapter {
  readonly browserUrls: string[] = [];
  private readonly listeners = new Set<(url: string) => void>();

  subscribeToLinks(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openBrowser(url: string): Promise<void> {
    this.browserUrls.push(url);
  }

  /** Opens the app with `url`, as a link in another app does. */
  receiveLink(url: string): void {
    this.listeners.forEach((listener) => listener(url));
  }
}
