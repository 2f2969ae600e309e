import type { PushPayload, PushSender } from '../functions/src/push/pushSender';
import { createEmitter } from '../src/lib/tasks/emitter';
import type { PushGateway } from '../src/platform/pushGateway';

interface SentPush {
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

/** Records sends in memory. */
export function createFakePushSender(): FakePushSender {
  const sentPushes: SentPush[] = [];
  return {
    sentPushes,
    async send(token, payload) {
      sentPushes.push({ token, payload });
    },
  };
}

export function createFakePushGateway(getUserId: () => Promise<string | null>): FakePushGateway {
  const notificationTaps = createEmitter<string>();
  return {
    register: async () => `${await getUserId()}_fake-installation`,
    unregister() {},
    onOpen: notificationTaps.subscribe,
    openNotification: notificationTaps.emit,
  };
}
