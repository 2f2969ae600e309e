import {
  captureOffline,
  expect,
  openTab,
  type Phone,
  readMoments,
  tapShutter,
  test,
} from '../support';
import { createFriendPair } from '../support/friendPair';

const NOTE = 'Fog on the river';

/** Long enough that the photo is still uploading when its owner leaves the app. */
const NETWORK_LATENCY_MS = 700;

async function shareWithNote({ page }: Phone) {
  await page.getByRole('radio', { name: 'Friends' }).click();
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
}

async function expectSharedMoment({ page }: Phone) {
  const momentCard = page.getByRole('button', { name: 'Ben’s photo' });
  await expect(momentCard.getByTestId(/\.thumb\.jpg$/)).toBeVisible();
  await momentCard.click();
  await expect(page.getByText(NOTE).last()).toBeVisible();
}

test('a moment reaches a friend when its owner leaves the app at once', async ({
  backend,
  openPhone,
}) => {
  const { ada, ben } = await createFriendPair(backend);
  const adaPhone = await openPhone({ account: ada });
  await openTab(adaPhone, 'Friends');
  const benPhone = await openPhone({ account: ben });
  await benPhone.waitForNetworkIdle();
  await benPhone.updateSettings({ networkLatencyMs: NETWORK_LATENCY_MS });
  await tapShutter(benPhone);
  await shareWithNote(benPhone);

  await benPhone.showHomeScreen();

  await expectSharedMoment(adaPhone);
});

test('an offline capture reaches a friend when the network returns after the app was quit', async ({
  backend,
  openPhone,
}) => {
  const { ada, ben } = await createFriendPair(backend);
  const adaPhone = await openPhone({ account: ada });
  await openTab(adaPhone, 'Friends');
  const benPhone = await openPhone({ account: ben });
  await captureOffline(benPhone);
  await shareWithNote(benPhone);
  await benPhone.quitApp();
  expect(await readMoments(backend, ben)).toEqual([]);

  await benPhone.setAirplaneMode(false);

  await expectSharedMoment(adaPhone);
});
