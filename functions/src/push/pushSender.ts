export interface PushPayload {
  /** A notification replaces an earlier one with the same id, so a repeated send is harmless. */
  id: string;
  channel: 'reminders' | 'friends';
  title: string;
  body: string;
  /** The `fernday://` URL that a tap opens. */
  url: string;
}

export interface PushSender {
  send(token: string, payload: PushPayload): Promise<void>;
}
