import type { Links } from '@/platform/links';

export function createFakeLinks(initialUrl: string | null = null) {
  const handlers = new Set<(url: string) => void>();
  const links = {
    getInitialUrl: jest.fn(async () => initialUrl),
    onOpen(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    openExternalUrl: jest.fn(async (_url: string) => {}),
  } satisfies Links;
  return { ...links, openUrl: (url: string) => handlers.forEach(handler => handler(url)) };
}
