import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { useServices } from '@/hooks/app/useServices';
import { PreferencesContext } from '@/hooks/settings/usePreferences';
import { loadPreferencesStore, type PreferencesStore } from '@/stores/preferencesStore';

/** Renders nothing until the stored accent is known, so the first frame has the right colours. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const isDark = useColorScheme() === 'dark';
  const [preferencesStore, setPreferencesStore] = useState<PreferencesStore | null>(null);
  useEffect(() => void loadPreferencesStore(services).then(setPreferencesStore), [services]);

  return (
    preferencesStore && (
      <PreferencesContext value={preferencesStore}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ThemeScope
          colorScheme={isDark ? 'dark' : 'light'}
          className="flex-1 overflow-hidden bg-background"
        >
          {children}
        </ThemeScope>
      </PreferencesContext>
    )
  );
}
