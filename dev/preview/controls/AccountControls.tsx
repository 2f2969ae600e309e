import { type ReactNode, useEffect, useState } from 'react';

import { callDevAction } from '../../functions/callDevAction';
import type { DevResponses } from '../../functions/devActions';
import type { PhoneController } from '../phone/phoneController';
import type { PreviewConfig } from '../previewConfig';
import { useUserId } from './useUserId';

const CODE_POLL_INTERVAL_MS = 1_500;

interface AccountControlsProps {
  phone: PhoneController;
  config: PreviewConfig;
}

export function AccountControls({ phone, config }: AccountControlsProps): ReactNode {
  const signedInUserId = useUserId(phone);

  return (
    <>
      <section>
        <h2>Sign in by email</h2>
        {signedInUserId ? (
          <div className="button-row">
            <button onClick={phone.services.repositories.auth.signOut}>Sign out</button>
          </div>
        ) : (
          <LastSignInCode portOffset={config.portOffset} />
        )}
      </section>
      <section>
        <h2>Or use a test account</h2>
        {config.testLogins.map(({ userId, displayName, description, avatarUrl, email }) => (
          <button
            key={userId}
            className="test-login"
            title={email}
            aria-pressed={userId === signedInUserId}
            onClick={() => phone.signIn(userId)}
          >
            <img src={avatarUrl} alt="" />
            <strong>{displayName}</strong>
            <small>{description}</small>
          </button>
        ))}
      </section>
    </>
  );
}

function LastSignInCode({ portOffset }: { portOffset: number }): ReactNode {
  const [lastCode, setLastCode] = useState<DevResponses['getLastCode']>(null);

  useEffect(() => {
    const intervalId = setInterval(
      async () => setLastCode(await callDevAction(portOffset, { action: 'getLastCode' })),
      CODE_POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [portOffset]);

  return lastCode ? (
    <p className="sign-in-code">
      <output aria-label="Last emailed code">{lastCode.code}</output>
      <small>sent to {lastCode.email}</small>
    </p>
  ) : (
    <small>Enter any address on the phone. The emailed code appears here.</small>
  );
}
