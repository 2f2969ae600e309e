import { getAvatarKey, MINUTE_MS } from '@fernday/domain';

import { flushPromises } from '@/testing/flushPromises';
import { neverSettle } from '@/testing/neverSettle';

import { EMPTY_SNAPSHOT } from './snapshotTiles';
import { startWidgetPhone } from './testing/widgetPhone';

const BEN_URL = 'fernday://moment/ben_2027-03-05';

describe('the own tile', () => {
  it('shows the thumbnail of a capture that has not been uploaded', async () => {
    const phone = await startWidgetPhone();
    await phone.setOnline(false);

    await phone.saveCapture('beach');

    expect(phone.readOwnImage()).toBe('beach|360px');
  });

  it('links to the moment and expires at midnight', async () => {
    const phone = await startWidgetPhone();

    await phone.saveCapture('beach');

    expect(phone.getSnapshot()?.ownTile).toMatchObject({
      url: 'fernday://moment/ada_2027-03-05',
      expiresAt: Date.parse('2027-03-05T23:00Z'),
    });
  });

  it('expires at the new zone’s midnight after travel', async () => {
    const phone = await startWidgetPhone();
    await phone.saveCapture('beach');

    phone.clock.setTimeZone('America/New_York');
    await phone.setActive(true);

    expect(phone.getSnapshot()?.ownTile?.expiresAt).toBe(Date.parse('2027-03-06T05:00Z'));
  });

  it('never shows the full-size original', async () => {
    const phone = await startWidgetPhone();
    jest.spyOn(phone.mediaProcessor, 'resizePhoto').mockImplementation(neverSettle);

    await phone.saveCapture('beach');

    expect(phone.getSnapshot()?.ownTile).toBeNull();
  });

  it('shows a retake', async () => {
    const phone = await startWidgetPhone();
    await phone.saveCapture('beach');

    await phone.saveCapture('forest');

    expect(phone.readOwnImage()).toBe('forest|360px');
  });

  it('is removed with the moment', async () => {
    const phone = await startWidgetPhone();
    await phone.saveCapture('beach');

    await phone.deleteMoment();

    expect(phone.getSnapshot()?.ownTile).toBeNull();
  });

  it('does not wait for a friend’s stalled download', async () => {
    const phone = await startWidgetPhone();
    jest.spyOn(phone.fileTransfer, 'downloadFile').mockImplementation(neverSettle);
    await phone.postFriendMoment('ben');

    await phone.saveCapture('beach');

    expect(phone.readOwnImage()).toBe('beach|360px');
  });
});

describe('friends’ tiles', () => {
  it('show the three newest moments, newest first', async () => {
    const phone = await startWidgetPhone();

    for (const [capturedAt, ownerId] of ['ben', 'cleo', 'dev', 'eve'].entries()) {
      await phone.postFriendMoment(ownerId, { capturedAt });
    }

    expect(phone.listFriendUrls()).toEqual(
      ['eve', 'dev', 'cleo'].map(ownerId => `fernday://moment/${ownerId}_2027-03-05`),
    );
  });

  it('identify the friend by name and character', async () => {
    const phone = await startWidgetPhone();

    await phone.postFriendMoment('ben');

    expect(phone.getSnapshot()?.friendTiles).toMatchObject([
      { accessibilityLabel: 'Ben’s moment for today', avatar: { character: 'fox' } },
    ]);
  });

  it('show a photo avatar from a local file', async () => {
    const avatarValue = getAvatarKey('ben', 'portrait');
    const phone = await startWidgetPhone({
      ben: { handle: 'ben', displayName: 'Ben', avatarKind: 'photo', avatarValue },
    });
    phone.server.media.set(avatarValue, 'portrait');

    await phone.postFriendMoment('ben');

    expect(phone.getSnapshot()?.friendTiles[0]?.avatar).toEqual({
      kind: 'photo',
      imagePath: expect.stringMatching(/^\/.+portrait\.jpg$/),
    });
  });

  it('expire at the friend’s midnight', async () => {
    const phone = await startWidgetPhone();

    await phone.postFriendMoment('ben', { timeZone: 'Asia/Tokyo' });

    expect(phone.getSnapshot()?.friendTiles[0]?.expiresAt).toBe(Date.parse('2027-03-05T15:00Z'));
  });

  it('drop a moment that turns private', async () => {
    const phone = await startWidgetPhone();
    await phone.postFriendMoment('ben');

    await phone.postFriendMoment('ben', { visibility: 'private' });

    expect(phone.listFriendUrls()).toEqual([]);
  });

  it('appear on reconnect when their download failed', async () => {
    const phone = await startWidgetPhone();
    const downloadFile = jest.spyOn(phone.fileTransfer, 'downloadFile');
    downloadFile.mockResolvedValue({ status: 503 });
    await phone.postFriendMoment('ben');
    expect(phone.listFriendUrls()).toEqual([]);

    downloadFile.mockRestore();
    await phone.setOnline(true);

    expect(phone.listFriendUrls()).toEqual([BEN_URL]);
  });
});

it('publishes nothing when only a note changes', async () => {
  const phone = await startWidgetPhone();
  await phone.saveCapture('beach');
  phone.widget.publishSnapshot.mockClear();

  await phone.updateNote('Windy');

  expect(phone.widget.publishSnapshot).not.toHaveBeenCalled();
});

it('publishes again a minute after a failure', async () => {
  const phone = await startWidgetPhone();
  phone.widget.publishSnapshot.mockRejectedValue(new Error('The disk is full'));
  await phone.saveCapture('beach');
  phone.widget.publishSnapshot.mockReset().mockResolvedValue();

  phone.clock.advanceTime(MINUTE_MS);
  await flushPromises();

  expect(phone.readOwnImage()).toBe('beach|360px');
});

it('shows no photos after sign-out', async () => {
  const phone = await startWidgetPhone();
  await phone.saveCapture('beach');
  await phone.postFriendMoment('ben');

  await phone.signOut();

  expect(phone.getSnapshot()).toEqual(EMPTY_SNAPSHOT);
});

it('ignores a download that ends after sign-out', async () => {
  const phone = await startWidgetPhone();
  await phone.saveCapture('beach');
  const resumeDownloads = phone.pauseDownloads();
  await phone.postFriendMoment('ben');
  await phone.signOut();

  resumeDownloads();
  await flushPromises();

  expect(phone.getSnapshot()).toEqual(EMPTY_SNAPSHOT);
});
