import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { SecureStorage } from '@/platform/storage';

export type AuthPersistence = Persistence;

export function convertToAuthPersistence(storage: SecureStorage): AuthPersistence {
  return getReactNativePersistence(storage);
}
