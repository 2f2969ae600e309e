import type { Email } from '../auth/mailer';

/** The time at which every test starts: 13:00 on Friday 5 March in Berlin. */
export const TEST_START_TIME = new Date('2027-03-05T12:00:00Z');

export function createFakeClock() {
  let timeMs = TEST_START_TIME.getTime();
  return {
    now: () => new Date(timeMs),
    setTime(time: Date | string | number): void {
      timeMs = new Date(time).getTime();
    },
    advanceTime(durationMs: number): void {
      timeMs += durationMs;
    },
  };
}

export function createFakeMailer() {
  const sentEmails: Email[] = [];
  return {
    sentEmails,
    async send(email: Email): Promise<void> {
      sentEmails.push(email);
    },
  };
}
