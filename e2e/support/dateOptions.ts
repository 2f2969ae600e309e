import { getInstant, type LocalDate } from '@fernday/domain';

import type { Account } from '../../dev/seed/accounts';
import type { PhoneOptions } from './phoneContext';

/** Returns the options that open the phone of `account` at midday on `localDate`. */
export function getDateOptions(account: Account, localDate: LocalDate): PhoneOptions {
  const midday = getInstant(localDate, '12:00', account.timeZone);
  return { account, clockOffsetMs: midday.getTime() - Date.now() };
}
