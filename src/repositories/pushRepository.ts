import { timestampSchema } from '@fernday/domain';
import { collection, doc, query, serverTimestamp, where } from 'firebase/firestore';
import { z } from 'zod';

import type { Unsubscribe } from '@/platform/subscription';

import type { FirebaseClients } from './firebaseClients';
import { commitTransaction } from './firestoreRequests';
import { observeQuery, type Observer } from './snapshotObserver';

const pushMessageSchema = z.object({
  id: z.string(),
  payload: z.object({
    id: z.string(),
    channel: z.enum(['reminders', 'friends', 'uploads']),
    title: z.string(),
    body: z.string(),
    url: z.string(),
  }),
  createdAt: timestampSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export interface Device {
  userId: string;
  token: string;
}

export interface PushRepository {
  saveDeviceToken(device: Device, platform: string): Promise<void>;
  removeDeviceToken(token: string): Promise<void>;
  /** Reports all messages sent to `device` after `startTime`, again with each new one. */
  subscribeToMessages(
    device: Device,
    startTime: Date,
    observer: Observer<PushMessage[]>,
  ): Unsubscribe;
}

export function createPushRepository({ firestore }: FirebaseClients): PushRepository {
  const deviceTokens = collection(firestore, 'deviceTokens');

  return {
    saveDeviceToken: (device, platform) =>
      commitTransaction(firestore, async transaction => {
        const fields = { ...device, platform, updatedAt: serverTimestamp() };
        transaction.set(doc(deviceTokens, device.token), fields);
      }),

    removeDeviceToken: token =>
      commitTransaction(firestore, async transaction => {
        transaction.delete(doc(deviceTokens, token));
      }),

    subscribeToMessages: ({ userId, token }, startTime, observer) =>
      observeQuery(
        query(
          collection(firestore, 'pushMessages'),
          where('userId', '==', userId),
          where('token', '==', token),
          where('createdAt', '>', startTime),
        ),
        pushMessageSchema,
        observer,
      ),
  };
}
