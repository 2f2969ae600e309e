import type { Unsubscribe } from './subscription';

export interface PushGateway {
  /** Starts delivery to this installation for the signed-in user and returns its device token. */
  register(): Promise<string>;
  /** Stops delivery. */
  unregister(): void;
  /** Reports the `fernday://` URL of each push notification that the user opens. */
  onOpen(handler: (url: string) => void): Unsubscribe;
}
