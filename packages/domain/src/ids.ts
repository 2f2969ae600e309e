import { z } from 'zod';

import { localDateSchema } from './dates';

/** Excludes "_" and "/", which separate the parts of document ids and media keys. */
export const USER_ID_PATTERN = '[A-Za-z0-9-]{1,64}';
export const LOCAL_DATE_PATTERN = '\\d{4}-\\d{2}-\\d{2}';

export const userIdSchema = z.string().regex(new RegExp(`^${USER_ID_PATTERN}$`));

export const momentIdSchema = z
  .string()
  .regex(new RegExp(`^${USER_ID_PATTERN}_${LOCAL_DATE_PATTERN}$`))
  .refine(momentId => localDateSchema.safeParse(parseMomentId(momentId).localDate).success);

/** The id contains the date, which lets the rules enforce one moment per owner and day. */
export function getMomentId(ownerId: string, localDate: string): string {
  return `${ownerId}_${localDate}`;
}

export function parseMomentId(momentId: string): { ownerId: string; localDate: string } {
  const separatorIndex = momentId.indexOf('_');
  return {
    ownerId: momentId.slice(0, separatorIndex),
    localDate: momentId.slice(separatorIndex + 1),
  };
}

export const REMINDER_ID_PREFIX = 'reminder-';

/** Local and server reminders share this id, so one replaces the other. Ids sort by `localDate`. */
export function getReminderId(localDate: string): string {
  return `${REMINDER_ID_PREFIX}${localDate}`;
}
