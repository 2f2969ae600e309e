import type { Links } from '@/platform/links';

import type { Device } from '../phone/device';
import { LAUNCH_URL_PARAMETER } from '../phone/phoneController';
import type { UrlEmitter } from './urlEmitter';

export function createLinks({ systemUi }: Device, linkTaps: UrlEmitter): Links {
  const launchUrl = new URLSearchParams(location.search).get(LAUNCH_URL_PARAMETER);
  // Without this, the next reload would launch the app with the same URL.
  history.replaceState(null, '', location.pathname);

  return {
    getInitialUrl: async () => launchUrl,
    onOpen: linkTaps.subscribe,
    openExternalUrl: async url => systemUi.setState({ sharedText: url }),
  };
}
