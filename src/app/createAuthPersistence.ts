import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createAuthStorage } from '@/lib/session/authStorage';
import { type AuthPersistence, convertToAuthPersistence } from '@/platform/native/authPersistence';
import { consoleLogger } from '@/platform/native/consoleLogger';
import { secureStorage } from '@/platform/native/secureStorage';
import { systemClock } from '@/platform/native/systemClock';

export function createAuthPersistence(): AuthPersistence {
  return convertToAuthPersistence(
    createAuthStorage({
      authDatabase: createAsyncStorage('auth'),
      clock: systemClock,
      logger: consoleLogger,
      secureStorage,
      storage: createAsyncStorage('fernday'),
    }),
  );
}
