import { EMPTY_SNAPSHOT } from '@/lib/widget/snapshotTiles';
import { startWidgetPhone } from '@/lib/widget/testing/widgetPhone';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_USER_ID } from '@/testing/momentFactory';

const BEN_URL = 'fernday://moment/ben_2027-03-05';

/** Closes the app with an own moment and Ben's on the widget, and forgets what it published. */
async function createClosedPhone({ isUploaded = true } = {}) {
  const phone = await startWidgetPhone();
  await phone.postFriendMoment('ben');
  await phone.setOnline(isUploaded);
  await phone.saveCapture('beach');
  await phone.closeApp();
  await phone.setOnline(true);
  phone.widget.publishSnapshot.mockClear();
  return phone;
}

it('adds a moment that a friend shared while the app was closed', async () => {
  const phone = await createClosedPhone();
  await phone.postFriendMoment('cleo', { capturedAt: phone.clock.now().getTime() });

  await phone.refreshInBackground();

  expect(phone.listFriendUrls()).toEqual(['fernday://moment/cleo_2027-03-05', BEN_URL]);
});

it.each([true, false])('keeps the own moment when isUploaded is %s', async isUploaded => {
  const phone = await createClosedPhone({ isUploaded });

  await phone.refreshInBackground();

  expect(phone.readOwnImage()).toBe('beach|360px');
});

it('never empties the widget while a background launch finds its cached images', async () => {
  const phone = await createClosedPhone();

  await phone.refreshInBackground();

  expect(phone.widget.publishSnapshot).not.toHaveBeenCalledWith(EMPTY_SNAPSHOT);
});

it('shows "Capture today" on Tuesday when the app has stayed closed since Monday', async () => {
  const phone = await startWidgetPhone();
  await phone.setTime('2027-03-08T18:00+01:00');
  await phone.saveCapture('beach');
  await phone.closeApp();

  await phone.setTime('2027-03-09T00:00+01:00');
  await phone.refreshInBackground();

  expect(phone.getSnapshot()?.ownTile).toBeNull();
});

it('drops every tile that expired while the app was closed', async () => {
  const phone = await createClosedPhone();
  await phone.setTime('2027-03-05T23:00Z');

  await phone.refreshInBackground();

  expect(phone.getSnapshot()).toEqual(EMPTY_SNAPSHOT);
});

it('draws the stored moments and ends when it is offline', async () => {
  const phone = await createClosedPhone();
  await phone.setOnline(false);

  await phone.refreshInBackground();

  expect(phone.listFriendUrls()).toEqual([BEN_URL]);
});

it('drops the moment of someone who has ended the friendship', async () => {
  const phone = await createClosedPhone();
  phone.updateUser(() => ({ friendIds: ['cleo'] }));

  await phone.refreshInBackground();

  expect(phone.listFriendUrls()).toEqual([]);
});

it('shows no photos once the account has been deleted on another phone', async () => {
  const phone = await createClosedPhone();
  phone.repositories.users.setUser(TEST_USER_ID, null);

  await phone.refreshInBackground();

  expect(phone.getSnapshot()).toEqual(EMPTY_SNAPSHOT);
});

it('publishes an unchanged snapshot again, for a widget that has just been added', async () => {
  const phone = await startWidgetPhone();
  await phone.postFriendMoment('ben');
  await phone.setActive(false);
  phone.widget.publishSnapshot.mockClear();

  await phone.refreshInBackground();

  expect(phone.listFriendUrls()).toEqual([BEN_URL]);
});

it('draws an empty widget when nobody is signed in', async () => {
  const phone = await startWidgetPhone();
  await phone.signOut();
  phone.widget.publishSnapshot.mockClear();

  await phone.refreshInBackground();

  expect(phone.getSnapshot()).toEqual(EMPTY_SNAPSHOT);
});

it('leaves no photo behind when the user signs out during its download', async () => {
  const phone = await startWidgetPhone();
  const resumeDownloads = phone.pauseDownloads();
  await phone.postFriendMoment('ben');
  await phone.setActive(false);
  const refresh = phone.refreshInBackground();
  await flushPromises();

  await phone.signOut();
  resumeDownloads();
  await refresh;

  expect(phone.getSnapshot()).toEqual(EMPTY_SNAPSHOT);
  expect([...phone.fileSystem.files.keys()]).toEqual([]);
});
