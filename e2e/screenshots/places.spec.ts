import { createPlace } from '@fernday/domain';

import {
  createAccount,
  createMoment,
  expect,
  type Phone,
  readAccount,
  saveScreenshots,
  test,
} from '../support';
import { openRestoredCalendar, pressButton, SIZE_VARIANTS } from './steps';

const PLACE = createPlace({ lat: 38.72, lon: -9.14 });
const LONG_NAME = 'Grandma’s house by the harbour';

async function openMap(phone: Phone): Promise<void> {
  await openRestoredCalendar(phone);
  await phone.page.getByRole('radio', { name: 'Map' }).click();
}

test('map and search by place', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  const { page } = phone;
  await openMap(phone);
  await expect(page.getByRole('button', { name: /^Home and \d+ more places/ })).toBeVisible();
  await saveScreenshots(phone, 'calendar-map-home', SIZE_VARIANTS);

  await pressButton(phone, /^Home and \d+ more places/);
  await page.getByRole('radio', { name: /^Our beach/ }).click();
  await saveScreenshots(phone, 'calendar-map-zoomed');

  await pressButton(phone, 'Search and filter');
  await page.getByRole('textbox', { name: 'Search your moments' }).fill('lisbon');
  await page.getByRole('checkbox', { name: 'Photos' }).click();
  await saveScreenshots(phone, 'calendar-search-place', SIZE_VARIANTS);
});

test('a place named offline reaches a second phone', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { place: PLACE });
  const phone = await openPhone({ account });
  await pressButton(phone, PLACE.label);
  await saveScreenshots(phone, 'place-sheet', { variants: ['small'] });

  await phone.setAirplaneMode(true);
  await pressButton(phone, 'Name this place');
  await phone.page.getByRole('textbox', { name: 'Place name' }).fill(LONG_NAME);
  await saveScreenshots(phone, 'place-naming', { variants: ['keyboard'] });
  await phone.page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(phone.page.getByRole('button', { name: LONG_NAME })).toBeVisible();
  await phone.setAirplaneMode(false);

  const secondPhone = await openPhone({ account });
  await openMap(secondPhone);
  await expect(secondPhone.page.getByRole('button', { name: `Play ${LONG_NAME}` })).toBeVisible();
  await saveScreenshots(secondPhone, 'calendar-map-long-name');
});

test('empty map', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { daysAgo: 1 });
  const phone = await openPhone({ account });
  await openMap(phone);
  await saveScreenshots(phone, 'calendar-map-empty');
});
