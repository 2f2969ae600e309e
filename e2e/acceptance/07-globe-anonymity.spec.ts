import { createPlace } from '@fernday/domain';

import { createAccount, createMoment, expect, test } from '../support';
import { createAccountAt, openGlobe } from '../support/globe';

const COORDINATES = { lat: -17.5388, lon: -149.5684 };

test('an opened pin shows no name, handle or note', async ({ backend, openPhone }) => {
  const owner = await createAccount(backend, { displayName: 'Wilhelmina' });
  const note = 'Lunch outside our house';
  await createMoment(backend, owner, {
    visibility: 'globe',
    place: createPlace(COORDINATES),
    mood: 'calm',
    note,
  });
  const phone = await openPhone({ account: await createAccountAt(backend, COORDINATES) });
  const { page } = phone;
  await openGlobe(phone);

  await page.getByRole('button', { name: 'near 17.5° S, 149.6° W' }).click();

  const sheet = page.getByRole('dialog', { name: 'Someone, today' });
  await expect(sheet.getByTestId(/^globe\/[^.]+\.jpg$/)).toBeVisible();
  await expect(sheet.getByText('Calm')).toBeVisible();
  const html = await page.getByTestId('app').innerHTML();
  expect(
    [owner.displayName, owner.handle, owner.id, note].filter(text => html.includes(text)),
  ).toEqual([]);
});
