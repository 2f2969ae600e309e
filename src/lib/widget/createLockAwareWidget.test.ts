import { EMPTY_SNAPSHOT } from './snapshotTiles';
import { startWidgetPhone } from './testing/widgetPhone';

const LOCKED_SNAPSHOT = { ...EMPTY_SNAPSHOT, isLocked: true };

async function startPhoneWithLock() {
  const phone = await startWidgetPhone();
  await phone.saveCapture('beach');
  await phone.updateLockSettings({ isEnabled: true });
  return phone;
}

it('removes the photos when the lock is enabled', async () => {
  const phone = await startPhoneWithLock();

  expect(phone.getSnapshot()).toEqual(LOCKED_SNAPSHOT);
});

it('shows the photos again when the user allows them', async () => {
  const phone = await startPhoneWithLock();

  await phone.updateLockSettings({ allowsWidgetPhotos: true });

  expect(phone.readOwnImage()).toBe('beach|360px');
});

it('publishes no photo after a background launch', async () => {
  const phone = await startPhoneWithLock();
  await phone.closeApp();
  phone.widget.publishSnapshot.mockClear();

  await phone.refreshInBackground();

  const snapshots = new Set(phone.widget.publishSnapshot.mock.calls.flat());
  expect([...snapshots]).toEqual([LOCKED_SNAPSHOT]);
});
