import { Linking } from 'react-native';

import type { Links } from '@/platform/links';

import { createUrlEmitter } from './urlEmitter';

export function createLinks(): Links {
  const openedUrls = createUrlEmitter();
  Linking.addEventListener('url', ({ url }) => openedUrls.emitUrl(url));

  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    onOpen: openedUrls.subscribe,
    openExternalUrl: url => Linking.openURL(url),
  };
}
