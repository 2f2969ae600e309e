import type { Unsubscribe } from './subscription';

export interface Clock {
  now(): Date;
  /** Returns the current IANA time zone. Call it again after travel; do not cache the result. */
  getTimeZone(): string;
  /** Calls `callback` once, after `delayMs` on this clock. The result cancels the timer. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
  /** Resolves in a later task, so that long work lets input and rendering run in between. */
  yieldToEventLoop(): Promise<void>;
}
