import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Mailer } from './auth/mailer';
import type { MediaStore } from './media/mediaStore';
import type { PushSender } from './push/pushSender';

export interface Clock {
  now(): Date;
}

export interface Logger {
  /** Records a failure that needs no action. */
  warn(message: string, error?: unknown): void;
  error(message: string, error?: unknown): void;
}

/** Where the released apps are published, and who signs them. */
export interface AppListing {
  appStoreUrl?: string;
  playStoreUrl?: string;
  appleTeamId?: string;
  androidCertificateFingerprints?: string[];
}

/**
 * The external services that the functions use. Each entry point passes its own implementations.
 */
export interface Dependencies {
  appListing: AppListing;
  auth: Auth;
  clock: Clock;
  firestore: Firestore;
  logger: Logger;
  mailer: Mailer;
  mediaStore: MediaStore;
  pushSender: PushSender;
  /** The HMAC key for sign-in codes, e-mail addresses and IP addresses. */
  secret: string;
}

/** Called on each invocation, because secrets are not readable while deployment loads the code. */
export type GetDependencies = () => Dependencies;
