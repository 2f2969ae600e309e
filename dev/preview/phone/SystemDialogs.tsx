import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PermissionName } from '@/platform/permissions';

import type { Device } from './device';
import { PermissionSettings } from './PermissionSettings';

const PROMPT_TITLES: Record<PermissionName, string> = {
  camera: 'Allow Fernday to use the camera?',
  microphone: 'Allow Fernday to use the microphone?',
  location: 'Allow Fernday to use your location?',
  notifications: 'Allow Fernday to send notifications?',
};

export function SystemDialogs({ device }: { device: Device }): ReactNode {
  const { systemUi } = device;
  const { authenticationPrompt, foreground, permissionPrompts, sharedText } = useStore(systemUi);
  const [prompt] = permissionPrompts;

  if (authenticationPrompt) {
    return (
      <SystemDialog
        title={authenticationPrompt.reason}
        actions={{
          Cancel: () => authenticationPrompt.resolve(false),
          'Match face': () => authenticationPrompt.resolve(true),
        }}
      />
    );
  }

  if (prompt) {
    return (
      <SystemDialog
        title={PROMPT_TITLES[prompt.name]}
        actions={{
          'Don’t allow': () => prompt.resolve('denied'),
          Allow: () => prompt.resolve('granted'),
        }}
      />
    );
  }

  if (foreground === 'system-settings') {
    return (
      <SystemDialog
        title="System settings"
        actions={{ 'Back to Fernday': () => systemUi.setState({ foreground: 'app' }) }}
      >
        <PermissionSettings device={device} />
      </SystemDialog>
    );
  }

  return (
    sharedText !== null && (
      <SystemDialog
        title="Sent to another app"
        actions={{ Done: () => systemUi.setState({ sharedText: null }) }}
      >
        <p data-testid="shared-text">{sharedText}</p>
      </SystemDialog>
    )
  );
}

interface SystemDialogProps {
  title: string;
  /** Click handlers by button label. */
  actions: Record<string, () => void>;
  children?: ReactNode;
}

function SystemDialog({ title, actions, children }: SystemDialogProps): ReactNode {
  return (
    <div className="system-backdrop">
      <div className="system-dialog" role="dialog" aria-label={title}>
        <h2>{title}</h2>
        {children}
        <footer>
          {Object.entries(actions).map(([label, onClick]) => (
            <button key={label} onClick={onClick}>
              {label}
            </button>
          ))}
        </footer>
      </div>
    </div>
  );
}
