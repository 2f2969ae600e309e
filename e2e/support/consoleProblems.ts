import type { BrowserContext } from '@playwright/test';

/** What the browser, the Firestore SDK and the app log for a refused request or a lost connection. */
const NETWORK_MESSAGE_PATTERNS = [
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /@firebase\/firestore.*(Could not reach Cloud Firestore|transport errored)/s,
  /cleardot\.gif.*Content Security Policy/,
  /AppError: (unknown: Request failed|functions\/internal: internal|The transfer failed)/,
];

export interface ConsoleProblems {
  watchContext(context: BrowserContext): void;
  /** Declares a warning or error that this test causes on purpose. */
  allowMessage(pattern: RegExp): void;
  listUnexpectedMessages(): string[];
}

/** Collects console warnings, console errors, uncaught exceptions and missing images. */
export function createConsoleProblems(): ConsoleProblems {
  const allowedPatterns = [...NETWORK_MESSAGE_PATTERNS];
  const messages: string[] = [];

  return {
    watchContext(context) {
      context.on('weberror', event => messages.push(event.error().stack ?? event.error().message));
      context.on('response', response => {
        if (response.request().resourceType() === 'image' && response.status() === 404) {
          messages.push(`The image ${response.url()} does not exist`);
        }
      });
      context.on('console', message => {
        if (['warning', 'error'].includes(message.type())) {
          messages.push(message.text());
        }
      });
    },

    allowMessage: pattern => void allowedPatterns.push(pattern),

    listUnexpectedMessages: () =>
      messages.filter(message => !allowedPatterns.some(pattern => pattern.test(message))),
  };
}
