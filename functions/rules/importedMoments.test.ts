import { HOUR_MS } from '@fernday/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, where } from 'firebase/firestore/lite';

import { buildDraft, PLACE, withUpdateTime } from './testing/momentData';
import { setUpRulesTest } from './testing/rulesTest';

const { server, ada, ben } = setUpRulesTest();

const IMPORT_FIELDS = { importedFrom: 'photos', permanentAt: new Date(Date.now() + HOUR_MS) };

describe('an imported moment before its permanentAt', () => {
  const { path, data } = buildDraft(Date.now() - HOUR_MS);
  const updateMoment = (fields: object) => ada.update(path, withUpdateTime(fields));

  beforeEach(() => server.set(path, { ...data, ...IMPORT_FIELDS, state: 'sealed', place: PLACE }));

  it('cannot be read by a friend', () => assertFails(ben.get(path)));

  it('can be read by a friend once its owner has shared it', async () => {
    await assertSucceeds(updateMoment({ visibility: 'friends' }));

    await assertSucceeds(ben.get(path));
  });

  it('cannot be set to globe', () => assertFails(updateMoment({ visibility: 'globe' })));

  it('cannot be deleted', () => assertFails(ada.delete(path)));

  it.each(Object.entries({ note: 'Edited', importedFrom: 'bereal', permanentAt: new Date(0) }))(
    'denies a change to %s',
    (name, value) => assertFails(updateMoment({ visibility: 'friends', [name]: value })),
  );

  it.each(Object.keys(IMPORT_FIELDS))('denies the removal of %s', name =>
    assertFails(updateMoment({ visibility: 'friends', [name]: deleteField() })),
  );
});

describe.each(Object.entries(IMPORT_FIELDS))('a draft', (name, value) => {
  const { path, data } = buildDraft();

  it(`can be created only without ${name}`, async () => {
    await assertFails(ada.set(path, { ...data, [name]: value }));
    await assertSucceeds(ada.set(path, data));
  });

  it(`can be edited only without ${name}`, async () => {
    await server.set(path, data);

    await assertFails(ada.update(path, withUpdateTime({ note: 'Edited', [name]: value })));
    await assertSucceeds(ada.update(path, withUpdateTime({ note: 'Edited' })));
  });
});

it('denies a query of import records, even for the user in userId', () =>
  assertFails(ada.list('imports', where('userId', '==', 'ada'))));
