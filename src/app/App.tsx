import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppTheme } from '@/components/app/AppTheme';
import { CrashFallback } from '@/components/app/CrashFallback';
import { LockGate } from '@/components/lock/LockGate';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { AppLockContext } from '@/hooks/app/useAppLock';
import { ServicesContext } from '@/hooks/app/useServices';
import { SessionManagerContext } from '@/hooks/app/useSession';
import { createPendingLink } from '@/lib/navigation/pendingLink';
import type { Services } from '@/lib/services';
import { RootNavigator } from '@/navigation/RootNavigator';

import type { AppProcess } from './startProcess';

interface AppProps {
  services: Services;
  /** Outlives `App`, so unmounting it leaves the session open. */
  appProcess: AppProcess;
}

/** The entry point supplies the safe-area contexts around this component. */
export function App({ services, appProcess }: AppProps): ReactNode {
  const [pendingLink] = useState(() => createPendingLink(services));
  useEffect(() => pendingLink.start(), [pendingLink]);

  function handleRenderError(error: unknown): void {
    services.logger.error('A component failed to render', error);
    void services.splashScreen.hide();
  }

  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={appProcess.sessionManager}>
        <AppLockContext value={appProcess.appLock}>
          <GestureHandlerRootView>
            <AppTheme>
              <LockGate>
                <ErrorBoundary FallbackComponent={CrashFallback} onError={handleRenderError}>
                  <ToastProvider>
                    <RootNavigator pendingLink={pendingLink} />
                  </ToastProvider>
                </ErrorBoundary>
              </LockGate>
            </AppTheme>
          </GestureHandlerRootView>
        </AppLockContext>
      </SessionManagerContext>
    </ServicesContext>
  );
}
