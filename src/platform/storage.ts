/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** The Keychain or the Keystore. Its entries never leave the phone. */
export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;
