import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppTheme } from '@/components/app/AppTheme';
import { CrashFallback } from '@/components/app/CrashFallback';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { ServicesContext } from '@/hooks/app/useServices';
import { SessionManagerContext } from '@/hooks/app/useSession';
import { createPendingLink } from '@/lib/navigation/pendingLink';
import type { Services } from '@/lib/services';
import type { SessionManager } from '@/lib/session/sessionManager';
import { RootNavigator } from '@/navigation/RootNavigator';

interface AppProps {
  services: Services;
  /** Belongs to the process, so unmounting `App` leaves the session open. */
  sessionManager: SessionManager;
}

/** The entry point supplies the safe-area contexts around this component. */
export function App({ services, sessionManager }: AppProps): ReactNode {
  const [pendingLink] = useState(() => createPendingLink(services));
  useEffect(() => pendingLink.start(), [pendingLink]);

  function handleRenderError(error: unknown): void {
    services.logger.error('A component failed to render', error);
    void services.splashScreen.hide();
  }

  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <GestureHandlerRootView>
          <AppTheme>
            <ErrorBoundary FallbackComponent={CrashFallback} onError={handleRenderError}>
              <ToastProvider>
                <RootNavigator pendingLink={pendingLink} />
              </ToastProvider>
            </ErrorBoundary>
          </AppTheme>
        </GestureHandlerRootView>
      </SessionManagerContext>
    </ServicesContext>
  );
}
