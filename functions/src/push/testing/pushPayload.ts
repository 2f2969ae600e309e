import type { PushPayload } from '../pushSender';

export const PUSH_PAYLOAD: PushPayload = {
  id: 'id',
  channel: 'friends',
  title: 'Title',
  body: 'Body',
  url: 'url',
};
