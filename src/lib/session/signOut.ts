import { z } from 'zod';

import { removeDeviceToken } from '@/lib/push/deviceToken';
import type { Services } from '@/lib/services';
import { clearAccountStorage, STORAGE_SCOPES } from '@/lib/storage/accountStorage';
import { clearActiveUserId } from '@/lib/storage/activeUserId';
import { readRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';
import { EMPTY_SNAPSHOT } from '@/lib/widget/snapshotTiles';

const STORAGE_KEY = 'pending-sign-out';

const signOutRequestSchema = z.object({
  userId: z.string(),
  /** The account's storage to clear. */
  scopes: z.array(z.enum(STORAGE_SCOPES)),
});
type SignOutRequest = z.infer<typeof signOutRequestSchema>;

const SIGN_OUT_FORMAT: RecordFormat<SignOutRequest> = {
  schema: signOutRequestSchema,
  migrations: [],
};

/** Returns the sign-out that was in progress when the app was last closed, if any. */
export function readPendingSignOut(
  services: Pick<Services, 'logger' | 'storage'>,
): Promise<SignOutRequest | null> {
  return readRecord(services, STORAGE_KEY, SIGN_OUT_FORMAT);
}

/**
 * Sign-out can wait for the network while the sign-in screen already shows. Without this record,
 * closing the app then would leave the account signed in. Never rejects.
 */
export function writePendingSignOut(
  services: Pick<Services, 'logger' | 'storage'>,
  request: SignOutRequest,
): Promise<void> {
  return writeRecord(services, STORAGE_KEY, SIGN_OUT_FORMAT, request).catch(error =>
    services.logger.warn('Failed to store the pending sign-out', error),
  );
}

/** Removes the account from the phone. A step that fails is logged and prevents no other. */
export async function clearAccountData(
  services: Services,
  { userId, scopes }: SignOutRequest,
): Promise<void> {
  const { documentPicker, imagePicker, logger, notifications, shareSheet, widget } = services;
  const logFailure = (error: unknown): void =>
    logger.error(`Failed to clear data of user ${userId}`, error);

  const steps = [
    clearActiveUserId(services),
    widget.publishSnapshot(EMPTY_SNAPSHOT),
    notifications.cancelAllNotifications(),
    shareSheet.removeTemporaryFiles(),
    documentPicker.removeTemporaryFiles(),
    imagePicker.removeTemporaryFiles(),
    ...scopes.map(scope => clearAccountStorage(services, userId, scope)),
  ];
  await Promise.all(steps.map(step => step.catch(logFailure)));
}

/** Call it once the session is closed. Every step is safe to repeat. */
export async function completeSignOut(services: Services, request: SignOutRequest): Promise<void> {
  await removeDeviceToken(services, request.userId);
  await clearAccountData(services, request);
  await services.repositories.auth.signOut();
  await services.storage.removeItem(STORAGE_KEY);
}
