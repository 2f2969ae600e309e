import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { SessionContext } from '@/hooks/app/useSession';
import { createQueryClient } from '@/lib/queries/queryClient';
import type { Session } from '@/lib/session/sessionTypes';

interface SessionProviderProps {
  session: Session | null;
  children: ReactNode;
}

/** Remounts its children when the account changes, so no state passes from one to the next. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactNode {
  const [signedOutQueryClient] = useState(createQueryClient);
  return (
    <SessionContext key={session?.userId} value={session}>
      <QueryClientProvider client={session?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
