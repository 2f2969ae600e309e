import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { TEST_USER_ID } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';
import { pressButton, pressControl, runAndSettle, swipePage } from '@/testing/renderApp';
import { renderMomentDetail } from '@/testing/renderMoment';

const SEALED_MOMENT = { localDate: '2027-01-17', note: 'No wind', mood: 'calm' } as const;
const FRIEND_MOMENT = { ownerId: 'ben', visibility: 'friends', note: 'Top deck' } as const;
const WITH_FRIEND = { user: { friendIds: ['ben'] } };

describe('an unsealed moment', () => {
  it('can be edited', async () => {
    const { getServerMoment } = await renderMomentDetail();

    await pressControl('radio', 'Loved');

    expect(getServerMoment()?.mood).toBe('loved');
  });

  it('turns read-only at midnight', async () => {
    const { clock, moment } = await renderMomentDetail();

    await runAndSettle(() => clock.setTime(moment.sealAt));

    expect(screen.queryByRole('button', { name: /note|Mood/ })).toBeNull();
  });
});

describe('a sealed moment', () => {
  it('cannot be deleted', async () => {
    await renderMomentDetail(SEALED_MOMENT);

    await pressButton('More');

    expect(screen.queryByRole('button', { name: 'Delete moment' })).toBeNull();
  });

  it('can change its visibility', async () => {
    const { getServerMoment } = await renderMomentDetail(SEALED_MOMENT);

    await pressButton('Visible to: Only me');
    await pressControl('radio', 'Friends');

    expect(getServerMoment()?.visibility).toBe('friends');
  });

  it('cannot return to the globe', async () => {
    await renderMomentDetail({ ...SEALED_MOMENT, visibility: 'globe' });

    await pressButton('Visible to: Friends');

    expect(screen.queryByRole('radio', { name: 'Globe' })).toBeNull();
  });

  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('keeps its date in %s', async timeZone => {
    const { clock } = await renderMomentDetail(SEALED_MOMENT);
    clock.setTimeZone(timeZone);

    await runAndSettle(() => clock.advanceTime(60_000));

    expect(screen.getByRole('heading', { name: 'Sunday 17 January' })).toBeOnTheScreen();
  });

  it('can be hidden from memories', async () => {
    const { repositories } = await renderMomentDetail(SEALED_MOMENT);

    await pressButton('More');
    await pressButton('Leave out of On this day and recaps');

    expect(repositories.users.getUser(TEST_USER_ID).hiddenDates).toEqual(['2027-01-17']);
  });

  it('returns to memories on undo', async () => {
    const { repositories } = await renderMomentDetail(SEALED_MOMENT);
    await pressButton('More');
    await pressButton('Leave out of On this day and recaps');

    await pressButton('Undo');

    expect(repositories.users.getUser(TEST_USER_ID).hiddenDates).toEqual([]);
  });

  it.each([
    ['Share photo', 'shareFile'],
    ['Save photo', 'saveMedia'],
  ] as const)('passes its file to the system on "%s"', async (actionName, methodName) => {
    const { fileSystem, photoLibrary, shareSheet } = await renderMomentDetail(SEALED_MOMENT);

    await pressButton('More');
    await pressButton(actionName);

    const [file] = { ...photoLibrary, ...shareSheet }[methodName].mock.lastCall!;
    expect([file.fileName, fileSystem.files.get(file.path)]).toEqual([
      'fernday-2027-01-17.jpg',
      'media of 2027-01-17',
    ]);
  });

  it('saves once when Save is pressed again during the save', async () => {
    const { photoLibrary } = await renderMomentDetail(SEALED_MOMENT);
    photoLibrary.saveMedia.mockImplementation(neverSettle);
    await pressButton('More');
    await pressButton('Save photo');

    await pressButton('More');
    await pressButton('Save photo');

    expect(screen.getByText('Saving to your photos…')).toBeOnTheScreen();
    expect(photoLibrary.saveMedia).toHaveBeenCalledTimes(1);
  });

  it('does not report a save when the phone could only share the file', async () => {
    const { photoLibrary } = await renderMomentDetail(SEALED_MOMENT);
    photoLibrary.saveMedia.mockResolvedValue('shared');

    await pressButton('More');
    await pressButton('Save photo');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('offers the system settings when the photo library is denied', async () => {
    const { permissions, photoLibrary } = await renderMomentDetail(SEALED_MOMENT);
    photoLibrary.saveMedia.mockResolvedValue('denied');
    await pressButton('More');
    await pressButton('Save photo');

    await pressButton('Open settings');

    expect(permissions.openSystemSettings).toHaveBeenCalled();
  });
});

describe('the status bar scrim', () => {
  it.each([
    [0, 0],
    [200, 1],
  ])('at scroll offset %d has opacity %d', async (y, expectedOpacity) => {
    await renderMomentDetail(SEALED_MOMENT);

    await runAndSettle(() =>
      fireEvent.scroll(screen.getByTestId('full-bleed-scroll-view'), {
        nativeEvent: { contentOffset: { y } },
      }),
    );

    expect(getAnimatedStyle(screen.getByTestId('status-bar-scrim')).opacity).toBe(expectedOpacity);
  });
});

describe('swiping', () => {
  it('reaches the previous moment across empty months', async () => {
    const { server } = await renderMomentDetail(SEALED_MOMENT);
    await runAndSettle(() => server.seedMoment({ localDate: '2026-08-15' }));

    await swipePage(200);

    expect(screen.getByRole('heading', { name: 'Saturday 15 August 2026' })).toBeOnTheScreen();
  });

  it('returns to the later moment with the arrow', async () => {
    const { server } = await renderMomentDetail(SEALED_MOMENT);
    await runAndSettle(() => server.seedMoment({ localDate: '2026-08-15' }));
    await swipePage(200);

    await pressButton('Later moment');

    expect(screen.getByRole('heading', { name: 'Sunday 17 January' })).toBeOnTheScreen();
  });

  it('stops at the latest moment', async () => {
    await renderMomentDetail(SEALED_MOMENT);

    await swipePage(-200);

    expect(screen.getByRole('heading', { name: 'Sunday 17 January' })).toBeOnTheScreen();
  });
});

describe('the media', () => {
  it('zooms with a pinch in the media viewer', async () => {
    await renderMomentDetail(SEALED_MOMENT);
    await pressButton('Show the whole photo');

    await runAndSettle(() =>
      fireGestureHandler(getByGestureTestId('viewer-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
      ]),
    );

    expect(getAnimatedStyle(screen.getByTestId('zoomed-content')).transform).toContainEqual({
      scale: 2,
    });
  });

  it('plays a video with sound on request', async () => {
    await renderMomentDetail({ ...SEALED_MOMENT, mediaType: 'video' });

    await pressButton('Unmute');

    expect(screen.getByTestId('video-player').props.isMuted).toBe(false);
  });

  it('pauses a video while the app is hidden', async () => {
    const { appState } = await renderMomentDetail({ ...SEALED_MOMENT, mediaType: 'video' });

    await runAndSettle(() => appState.setActive(false));

    expect(screen.getByTestId('video-player').props.isPaused).toBe(true);
  });
});

describe('a friend’s moment', () => {
  it('shows its note and no controls of the owner', async () => {
    await renderMomentDetail(FRIEND_MOMENT, WITH_FRIEND);

    expect(screen.getByText('Top deck')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Visible to|note/ })).toBeNull();
  });

  it('offers to report its owner, and not to delete it', async () => {
    await renderMomentDetail(FRIEND_MOMENT, WITH_FRIEND);

    await pressButton('More');

    expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete moment' })).toBeNull();
  });

  it('logs no failure when it turns private', async () => {
    const { logger, moment, server } = await renderMomentDetail(FRIEND_MOMENT, WITH_FRIEND);
    const logWarning = jest.spyOn(logger, 'warn');

    await runAndSettle(() => server.saveMoment({ ...moment, visibility: 'private' }));

    expect(logWarning).not.toHaveBeenCalled();
  });

  it('is not requested again after it turns private', async () => {
    const { appState, moment, repositories, server } = await renderMomentDetail(
      FRIEND_MOMENT,
      WITH_FRIEND,
    );
    await runAndSettle(() => server.saveMoment({ ...moment, visibility: 'private' }));
    const subscribeToMoment = jest.spyOn(repositories.sharedMoments, 'subscribeToMoment');

    await runAndSettle(() => appState.setActive(true));

    expect(subscribeToMoment).not.toHaveBeenCalled();
  });

  it('says that it is no longer available once it is deleted', async () => {
    const { server } = await renderMomentDetail(FRIEND_MOMENT, WITH_FRIEND);

    await runAndSettle(() => server.deleteMoment('ben_2027-03-05'));

    expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
  });
});
