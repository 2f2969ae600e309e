import type { KeyValueStorage } from '@/platform/storage';

export interface FakeStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();

  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    setMany: async entries => Object.entries(entries).forEach(entry => items.set(...entry)),
    removeMany: async keys => keys.forEach(key => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}
