import { createPlace } from '@fernday/domain';

import { createAccount, createMoment, expect, test } from '../support';
import { createAccountAt, openGlobe, openPin } from '../support/globe';

test('an opened pin shows no name, username or note', async ({
  backend,
  globeCoordinates,
  openPhone,
}) => {
  const owner = await createAccount(backend, { displayName: 'Wilhelmina' });
  const note = 'Lunch outside our house';
  await createMoment(backend, owner, {
    visibility: 'globe',
    place: createPlace(globeCoordinates),
    mood: 'calm',
    note,
  });
  const phone = await openPhone({ account: await createAccountAt(backend, globeCoordinates) });
  await openGlobe(phone);

  const viewer = await openPin(phone, globeCoordinates);

  await expect(viewer.getByTestId(/^globe\/[^.]+\.jpg$/)).toBeVisible();
  await expect(viewer.getByText('Feeling calm').first()).toBeVisible();
  const html = await phone.page.getByTestId('app').innerHTML();
  expect(
    [owner.displayName, owner.handle, owner.id, note].filter(text => html.includes(text)),
  ).toEqual([]);
});
