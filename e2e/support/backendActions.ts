import { getLocalDate, momentSchema, userSchema } from '@fernday/domain';
import { expect } from '@playwright/test';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { callDevAction } from '../../dev/functions/callDevAction';
import { type Account, getTestEmail } from '../../dev/seed/accounts';
import type { SeededMoment } from '../../dev/seed/moments';
import type { SeedBackend } from '../../dev/seed/seedBackend';
import { readObject } from '../../functions/src/media/readObject';

export function getToday({ timeZone }: Pick<Account, 'timeZone'>): string {
  return getLocalDate(new Date(), timeZone);
}

/** Reads an existing account, such as `sam` of the sample data. */
export async function readAccount({ firestore }: SeedBackend, id: string): Promise<Account> {
  const user = userSchema.parse((await firestore.doc(`users/${id}`).get()).data());
  return { ...user, id, email: getTestEmail(user.handle) };
}

function parseMoment(snapshot: DocumentSnapshot): SeededMoment {
  return { ...momentSchema.parse(snapshot.data()), id: snapshot.id };
}

/** Reads the server's copy of every moment of `owner`, oldest first. */
export async function readMoments(
  { firestore }: SeedBackend,
  owner: Pick<Account, 'id'>,
): Promise<SeededMoment[]> {
  const { docs } = await firestore.collection('moments').where('ownerId', '==', owner.id).get();
  return docs.map(parseMoment);
}

/** Waits until the server's copy of `moment` has other media, and returns it. */
export async function waitForRetake(
  { firestore }: SeedBackend,
  { id, mediaKey }: SeededMoment,
): Promise<SeededMoment> {
  const readMoment = async (): Promise<SeededMoment> =>
    parseMoment(await firestore.doc(`moments/${id}`).get());
  await expect.poll(readMoment, { intervals: [100] }).not.toHaveProperty('mediaKey', mediaKey);
  return readMoment();
}

export async function readMedia({ mediaStore }: SeedBackend, key: string): Promise<Buffer> {
  const content = await readObject(mediaStore, key);
  if (!content) {
    throw new Error(`The media store has no object with key "${key}"`);
  }
  return content;
}

/** Ends the day of `account` on the server and runs the real jobs, as its midnight would. */
export function sealToday({ portOffset }: SeedBackend, account: Account): Promise<void> {
  return callDevAction(portOffset, { action: 'sealToday', userId: account.id });
}

/** Runs the named scheduled jobs, or all of them. */
export function runJobs({ portOffset }: SeedBackend, jobNames?: string[]): Promise<void> {
  return callDevAction(portOffset, { action: 'runJobs', jobNames });
}

export async function readSignInCode({ portOffset }: SeedBackend, email: string): Promise<string> {
  const message = await callDevAction(portOffset, { action: 'getLastCode', email });
  if (!message) {
    throw new Error(`The SMTP server has received no sign-in code for "${email}"`);
  }
  return message.code;
}
