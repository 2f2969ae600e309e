import { createEmitter } from '@/lib/tasks/emitter';
import type { Links } from '@/platform/links';

export function createFakeLinks(initialUrl: string | null = null) {
  const emitter = createEmitter<string>();
  const links = {
    getInitialUrl: jest.fn(async () => initialUrl),
    onOpen: emitter.subscribe,
    openExternalUrl: jest.fn(async (_url: string) => {}),
  } satisfies Links;
  return { ...links, openUrl: emitter.emit };
}
