import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/app/useRequiredContext';
import type { Preferences, PreferencesStore } from '@/stores/preferencesStore';

export const PreferencesContext = createContext<PreferencesStore | null>(null);

/** Returns one device preference and its setter, like `useState`. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const store = useRequiredContext(PreferencesContext, 'PreferencesContext');
  const value = useStore(store, preferences => preferences[name]);
  return [value, nextValue => store.setState({ [name]: nextValue })];
}
