import type { Unsubscribe } from './subscription';

export interface Links {
  /** Returns the `fernday://` URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each `fernday://` URL that opens the running app. */
  onOpen(handler: (url: string) => void): Unsubscribe;
  /** Opens `url` in another app, such as a `mailto:` URL in the mail app. */
  openExternalUrl(url: string): Promise<void>;
}
