import { HOUR_MS } from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import type { PushSender } from './pushSender';

const MESSAGE_TTL_MS = HOUR_MS;

/** Delivers without a push vendor: a running app listens to `pushMessages` and shows new ones. */
export function createFirestorePushSender({
  clock,
  firestore,
}: Pick<Dependencies, 'clock' | 'firestore'>): PushSender {
  return {
    async send(token, payload) {
      // The rules accept only tokens of the form {userId}_{installationId}.
      const [userId] = token.split('_');
      const createdAt = clock.now();
      const expiresAt = new Date(createdAt.getTime() + MESSAGE_TTL_MS);
      await firestore
        .collection('pushMessages')
        .add({ userId, token, payload, createdAt, expiresAt });
    },
  };
}
