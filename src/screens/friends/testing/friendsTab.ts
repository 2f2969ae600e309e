import { FRIENDS_LINK, type Moment } from '@fernday/domain';

import { createTestServices, type TestServices } from '@/testing/createTestServices';

/** The app starts on the Friends tab. */
export function createFriendsTabServices(friendIds = ['ben', 'cleo']): TestServices {
  return createTestServices({ user: { friendIds }, initialUrl: FRIENDS_LINK });
}

/** By default the moment is Ben's, captured today at 09:00. */
export function shareMoment({ server }: TestServices, fields: Partial<Moment> = {}): Moment {
  return server.seedMoment({ ownerId: 'ben', visibility: 'friends', ...fields });
}
