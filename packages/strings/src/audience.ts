import type { Visibility } from '@fernday/domain';

/** Returns the people who see a moment that is shared with `visibility`, to start a sentence. */
function formatAudience(visibility: Visibility): string {
  return visibility === 'globe' ? 'Friends and people on the globe' : 'Friends';
}

/** Texts for an audience that the server has not confirmed. */
export const audienceStrings = {
  saving: 'Saving…',
  localOnly: 'It’s only on this phone, so nobody else can see it.',
  localOnlyName: 'Not shared',
  untilConnected: 'until this phone connects',
  untilSaved: 'until this change is saved',
  formatStillVisibleHint: (visibility: Visibility, endCondition: string): string =>
    `${formatAudience(visibility)} can still see it ${endCondition}.`,
  formatEarlierVersionHint: (visibility: Visibility, endCondition?: string): string =>
    `${formatAudience(visibility)} can still see the earlier version${endCondition ? ` ${endCondition}` : ''}.`,
  formatWideningHint: (visibility: Visibility): string =>
    visibility === 'globe' ? 'It isn’t on the globe yet.' : 'Friends can’t see it yet.',
  formatNarrowingName: (serverVisibility: Visibility): string =>
    serverVisibility === 'globe' ? 'Still on the globe' : 'Still visible to friends',
  formatWideningName: (visibility: Visibility): string =>
    visibility === 'globe' ? 'Not on the globe yet' : 'Not shared yet',
} as const;
