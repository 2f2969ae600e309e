import type { PushPayload, PushSender } from '../functions/src/push/pushSender';
import type { PushGateway } from '../src/platform/pushGateway';

export interface SentPush {
  token: string;
  payload: PushPayload;
}

interface FakePushSender extends PushSender {
  sentPushes: SentPush[];
}

export interface FakePushGateway extends PushGateway {
  /** Acts as a tap on a push notification that links to `url`. */
  openNotification(url: string): void;
}

/** Records sends in memory. `onSend` can also record them where other processes can read them. */
export function createFakePushSender(onSend?: (push: SentPush) => Promise<void>): FakePushSender {
  const sentPushes: SentPush[] = [];
  return {
    sentPushes,
    async send(token, payload) {
      sentPushes.push({ token, payload });
      await onSend?.({ token, payload });
    },
  };
}

export function createFakePushGateway(getUserId: () => Promise<string | null>): FakePushGateway {
  const handlers = new Set<(url: string) => void>();
  return {
    register: async () => `${await getUserId()}_fake-installation`,
    unregister() {},
    onOpen(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    openNotification: url => handlers.forEach(handler => handler(url)),
  };
}
