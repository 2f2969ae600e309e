import { timestampSchema } from '@fernday/domain';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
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

export function createPushRepository({
  firestore,
  firestoreLite,
}: FirebaseClients): PushRepository {
  const deviceTokens = lite.collection(firestoreLite, 'deviceTokens');

  return {
    saveDeviceToken: (device, platform) =>
      commitTransaction(firestoreLite, async transaction => {
        const fields = { ...device, platform, updatedAt: lite.serverTimestamp() };
        transaction.set(lite.doc(deviceTokens, device.token), fields);
      }),

    removeDeviceToken: token =>
      commitTransaction(firestoreLite, async transaction => {
        transaction.delete(lite.doc(deviceTokens, token));
      }),

    subscribeToMessages: ({ userId, token }, startTime, observer) =>
      observeQuery(
        full.query(
          full.collection(firestore, 'pushMessages'),
          full.where('userId', '==', userId),
          full.where('token', '==', token),
          full.where('createdAt', '>', startTime),
        ),
        pushMessageSchema,
        observer,
      ),
  };
}
