import type { DeviceAuth } from '@/platform/deviceAuth';

import type { Device } from '../phone/device';

export function createDeviceAuth({ settings, systemUi }: Device): DeviceAuth {
  // A phone cancels the prompt when the user leaves the app.
  systemUi.subscribe(({ authenticationPrompt, foreground }) => {
    if (foreground !== 'app') {
      authenticationPrompt?.resolve(false);
    }
  });

  return {
    getAvailability: async () => (settings.getState().hasPasscode ? 'available' : 'no-passcode'),

    async authenticateOwner(reason) {
      const isAuthenticated = await new Promise<boolean>(resolve =>
        systemUi.setState({ authenticationPrompt: { reason, resolve } }),
      );
      systemUi.setState({ authenticationPrompt: null });
      return isAuthenticated;
    },
  };
}
