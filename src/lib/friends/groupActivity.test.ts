import type { Activity } from '@fernday/domain';

import { buildActivity } from '@/testing/fakeFriendServer';

import { groupActivity } from './groupActivity';

function buildItem(id: string, kind: Activity['kind'], time: string): Activity {
  return buildActivity({ id, kind, createdAt: Date.parse(time) });
}

function listGroupedIds(items: Activity[]): string[][] {
  return groupActivity(items, 'Europe/Berlin').map(group => group.items.map(item => item.id));
}

it('groups posts by their day in the viewer’s time zone', () => {
  const items = [
    buildItem('noon', 'posted', '2027-03-05T12:00+01:00'),
    buildItem('after-midnight', 'posted', '2027-03-05T00:10+01:00'),
    buildItem('before-midnight', 'posted', '2027-03-04T23:50+01:00'),
  ];

  expect(listGroupedIds(items)).toEqual([['noon', 'after-midnight'], ['before-midnight']]);
});

it('lists each tag separately, before newer items', () => {
  const items = [
    buildItem('post', 'posted', '2027-03-05T12:00Z'),
    buildItem('older-tag', 'tagged', '2027-03-04T10:00Z'),
    buildItem('newer-tag', 'tagged', '2027-03-04T11:00Z'),
  ];

  expect(listGroupedIds(items)).toEqual([['newer-tag'], ['older-tag'], ['post']]);
});
