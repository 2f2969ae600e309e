import type { Logger } from '@/platform/logger';

export const consoleLogger: Logger = {
  warn: (...details) => console.warn(...details),
  error: (...details) => console.error(...details),
};
