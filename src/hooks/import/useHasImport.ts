import { useStore } from 'zustand';

import { useSession } from '@/hooks/app/useSession';

/** Returns true from the opening of a picker until the import is closed. */
export function useHasImport(): boolean {
  const { store } = useSession().importer;
  return useStore(store, ({ status }) => status !== 'loading' && status !== 'idle');
}
