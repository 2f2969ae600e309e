import { signInStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CodeEntry } from '@/components/auth/CodeEntry';
import { useSessionManager } from '@/hooks/app/useSession';

export function SignInCodeScreen(): ReactNode {
  const { pendingSignIn } = useSessionManager();
  const { email, sentCode } = useStore(pendingSignIn.store);
  return (
    sentCode && (
      <CodeEntry
        title={signInStrings.code.title}
        fieldLabel={signInStrings.code.label}
        submitLabel={signInStrings.code.submit}
        email={email}
        sentCode={sentCode}
        onSubmit={pendingSignIn.submitCode}
        onResend={() => pendingSignIn.requestCode(email)}
      />
    )
  );
}
