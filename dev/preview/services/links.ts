import type { Emitter } from '@/lib/tasks/emitter';
import type { Links } from '@/platform/links';

import type { Device } from '../phone/device';
import { LAUNCH_URL_PARAMETER } from '../phone/phoneController';

export function createLinks({ systemUi }: Device, linkTaps: Emitter<string>): Links {
  const launchUrl = new URLSearchParams(location.search).get(LAUNCH_URL_PARAMETER);
  // Without this, the next reload would launch the app with the same URL.
  history.replaceState(null, '', location.pathname);

  return {
    getInitialUrl: async () => launchUrl,
    onOpen: linkTaps.subscribe,
    openExternalUrl: async url => systemUi.setState({ sharedText: url }),
  };
}
