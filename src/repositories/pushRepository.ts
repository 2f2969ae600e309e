import { timestampSchema } from '@fernday/domain';
import {
  collection,
  doc,
  query,
  runTransaction,
  serverTimestamp,
  type Transaction,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import type { Unsubscribe } from '@/platform/subscription';

import type { FirebaseClients } from './firebaseClients';
import { throwAppError } from './firebaseErrors';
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

  /** A transaction fails when offline, whereas a plain write is replayed later. */
  function commitWrite(write: (transaction: Transaction) => void): Promise<void> {
    return runTransaction(firestore, async transaction => void write(transaction), {
      maxAttempts: 1,
    }).catch(throwAppError);
  }

  return {
    saveDeviceToken: (device, platform) =>
      commitWrite(transaction =>
        transaction.set(doc(deviceTokens, device.token), {
          ...device,
          platform,
          updatedAt: serverTimestamp(),
        }),
      ),

    removeDeviceToken: token =>
      commitWrite(transaction => transaction.delete(doc(deviceTokens, token))),

    subscribeToMessages: ({ userId, token }, startTime, observer) =>
      observeQuery(
        query(
          collection(firestore, 'pushMessages'),
          where('userId', '==', userId),
          where('token', '==', token),
          where('createdAt', '>', startTime),
        ),
        ({ docs }) =>
          docs.map(snapshot => pushMessageSchema.parse({ ...snapshot.data(), id: snapshot.id })),
        observer,
      ),
  };
}
