import type { AvatarCharacter } from '@fernday/domain';

import type { TestLogin } from '../preview/previewConfig';
import { getTestEmail } from './accounts';

export interface SamplePerson {
  /** Also the handle. */
  id: string;
  displayName: string;
  avatarValue: AvatarCharacter;
}

export const SAM: SamplePerson = { id: 'sam', displayName: 'Sam', avatarValue: 'bear' };
export const NEWCOMER: SamplePerson = { id: 'noor', displayName: 'Noor', avatarValue: 'slime' };
export const REQUESTER: SamplePerson = { id: 'ravi', displayName: 'Ravi', avatarValue: 'penguin' };
export const COMPLETE_YEAR_OWNER: SamplePerson = {
  id: 'ines',
  displayName: 'Inês',
  avatarValue: 'fox',
};

export const FRIENDS: SamplePerson[] = [
  { id: 'maya', displayName: 'Maya', avatarValue: 'black-cat' },
  { id: 'jonas', displayName: 'Jonas', avatarValue: 'fox' },
  { id: 'priya', displayName: 'Priya', avatarValue: 'marshmallow' },
  { id: 'leo', displayName: 'Leo', avatarValue: 'frog' },
  { id: 'aiko', displayName: 'Aiko', avatarValue: 'ghost' },
  { id: 'tomas', displayName: 'Tomás', avatarValue: 'slime' },
];

export function listTestLogins(): TestLogin[] {
  return [
    toTestLogin(SAM, 'Four years of moments, six friends'),
    toTestLogin(NEWCOMER, 'No moments or friends yet'),
    toTestLogin(COMPLETE_YEAR_OWNER, 'Every day of 2024'),
    ...FRIENDS.map(friend => toTestLogin(friend, 'Sam’s friend')),
    toTestLogin(REQUESTER, 'Has asked to be Sam’s friend'),
  ];
}

function toTestLogin(person: SamplePerson, description: string): TestLogin {
  return {
    userId: person.id,
    email: getTestEmail(person.id),
    displayName: person.displayName,
    description,
    avatarUrl: `/art/avatar-${person.avatarValue}.svg`,
  };
}
