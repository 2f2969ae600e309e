import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(createAsyncStorage('auth'));
}
