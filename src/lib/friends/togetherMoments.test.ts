import { buildMoment } from '@/testing/momentFactory';

import { getCutoffDate, selectTogetherMoments } from './togetherMoments';

const MOMENTS = ['2027-03-01', '2027-03-03', '2027-03-02'].map(localDate =>
  buildMoment({ localDate, taggedUserIds: ['ben'] }),
);

it.each([
  ['ada', ['ben'], 1],
  ['ben', ['ada'], 1],
  ['cleo', ['ada', 'ben'], 1],
  ['cleo', ['ada'], 0],
  ['ada', ['cleo'], 0],
])(
  'counts a moment of %s that tags %j as %d for Ada and Ben',
  (ownerId, taggedUserIds, expectedCount) => {
    const moments = [buildMoment({ ownerId, taggedUserIds })];

    expect(selectTogetherMoments(moments, ['ada', 'ben'], null)).toHaveLength(expectedCount);
  },
);

it('selects the moments after afterDate, newest first', () => {
  const moments = selectTogetherMoments(MOMENTS, ['ada', 'ben'], '2027-03-01');

  expect(moments.map(moment => moment.localDate)).toEqual(['2027-03-03', '2027-03-02']);
});

it.each([
  [3, '2027-03-01'],
  [4, null],
])('gives three moments and a limit of %d the cutoff date %s', (maxCount, expectedDate) => {
  expect(getCutoffDate(MOMENTS, maxCount)).toBe(expectedDate);
});
