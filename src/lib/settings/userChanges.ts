import { type User, userSchema } from '@fernday/domain';
import { z } from 'zod';

const settingsSchema = userSchema
  .pick({
    displayName: true,
    avatarKind: true,
    avatarValue: true,
    timeZone: true,
    reminderTime: true,
    defaultVisibility: true,
  })
  .partial();

export const userChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('settings'), settings: settingsSchema }),
  z.object({ kind: z.literal('hidden-date'), localDate: z.string(), isHidden: z.boolean() }),
]);
export type UserChange = z.infer<typeof userChangeSchema>;

export function applyUserChange(user: User, change: UserChange): User {
  if (change.kind === 'settings') {
    return { ...user, ...change.settings };
  }
  const otherDates = user.hiddenDates.filter(localDate => localDate !== change.localDate);
  return { ...user, hiddenDates: change.isHidden ? [...otherDates, change.localDate] : otherDates };
}
