import { AppError, DAY_MS, EMAIL_CHANGE_DELAY_DAYS, type EmailStatus } from '@fernday/domain';

import type { Clock } from '@/platform/clock';
import type { NetworkMonitor } from '@/platform/network';
import type { EmailRepository } from '@/repositories/emailRepository';

import { TEST_SIGN_IN_CODE } from './fakeAuthRepository';
import { assertOnline } from './fakeNetwork';

/** Accepts `TEST_SIGN_IN_CODE` for both addresses. */
export function createFakeEmailRepository(clock: Clock, network: NetworkMonitor): EmailRepository {
  let status: EmailStatus = { email: 'ada@example.com', scheduledChange: null };

  async function updateStatus(fields: Partial<EmailStatus>): Promise<EmailStatus> {
    assertOnline(network);
    status = { ...status, ...fields };
    return status;
  }

  function assertCode(code: string): void {
    assertOnline(network);
    if (code !== TEST_SIGN_IN_CODE) {
      throw new AppError('code-incorrect', `code "${code}" is not the code that was sent`);
    }
  }

  return {
    fetchStatus: () => updateStatus({}),
    verifyNewEmail: async ({ code }) => assertCode(code),
    cancelChange: () => updateStatus({ scheduledChange: null }),

    async requestChangeCode() {
      assertOnline(network);
      return { delivery: 'sent', ageMs: 0, canResend: true };
    },

    async confirmChange({ newEmail, code }) {
      assertCode(code);
      return updateStatus({ email: newEmail });
    },

    scheduleChange({ newEmail }) {
      const dueAt = clock.now().getTime() + EMAIL_CHANGE_DELAY_DAYS * DAY_MS;
      return updateStatus({ scheduledChange: { newEmail, dueAt } });
    },
  };
}
