import { HOUR_MS, MINUTE_MS } from '@fernday/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { buildDraft, PLACE, withUpdateTime } from './testing/momentData';
import { setUpRulesTest } from './testing/rulesTest';

const { server, ada, ben } = setUpRulesTest();

describe.each([
  { title: 'whose state is draft after sealAt', state: 'draft', sealOffsetMs: -MINUTE_MS },
  { title: 'whose state is sealed', state: 'sealed', sealOffsetMs: HOUR_MS },
])('a moment $title', ({ state, sealOffsetMs }) => {
  const { path, keyPrefix, data } = buildDraft(Date.now() + sealOffsetMs);

  function updateMoment(fields: object): Promise<void> {
    return ada.update(path, withUpdateTime(fields));
  }

  beforeEach(() => server.set(path, { ...data, state, place: PLACE }));

  it.each(['private', 'friends'])('can be set to %s', visibility =>
    assertSucceeds(updateMoment({ visibility, visibilityChosenAt: new Date() })),
  );

  it('can change from globe to private', async () => {
    await server.update(path, { visibility: 'globe' });

    await assertSucceeds(updateMoment({ visibility: 'private' }));
  });

  it('cannot be set to globe', () => assertFails(updateMoment({ visibility: 'globe' })));

  it('denies a visibility change by a friend', () =>
    assertFails(ben.update(path, withUpdateTime({ visibility: 'friends' }))));

  it.each(
    Object.entries({
      note: 'Edited',
      mood: 'calm',
      place: null,
      mediaKey: `${keyPrefix}b.jpg`,
      sealAt: new Date(Date.now() + 2 * HOUR_MS),
    }),
  )('denies a change to %s', (name, value) => assertFails(updateMoment({ [name]: value })));

  it('cannot be replaced', () => assertFails(ada.set(path, data)));

  it('cannot be deleted', () => assertFails(ada.delete(path)));
});
