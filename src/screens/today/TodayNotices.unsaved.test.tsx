import { DAY_MS, getMomentId, getMomentLink } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { createTestServices } from '@/testing/createTestServices';
import { buildUser } from '@/testing/fakeUserRepository';
import { TEST_DATE, TEST_TIME, TEST_USER_ID } from '@/testing/momentFactory';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';
import { renderWithMoment } from '@/testing/renderMoment';

import { replaceNote, retakePhoto, selectMood } from './testing/editActions';

const MOMENT_ID = getMomentId(TEST_USER_ID, TEST_DATE);

describe('a shared moment whose note was erased too late', () => {
  async function eraseNoteTooLate() {
    const services = await renderWithMoment({ note: 'A secret', visibility: 'friends' });
    jest
      .spyOn(services.repositories.friends, 'getProfile')
      .mockResolvedValue(buildUser({ displayName: 'Ben Okri' }));
    await runAndSettle(() =>
      services.server.saveMoment({ ...services.moment, taggedUserIds: ['ben'] }),
    );
    await services.setOnline(false);
    await replaceNote('');
    await services.advanceToSeal();
    await services.setOnline(true);
    return services;
  }

  it('is reported as private, with what was kept and the lost tags', async () => {
    await eraseNoteTooLate();

    expect(screen.getByText('Yesterday’s moment is now private')).toBeOnTheScreen();
    expect(screen.getByText(/kept the old note. Ben Okri is no longer tagged/)).toBeOnTheScreen();
  });

  it('warns before it is shared again, also after the notice is dismissed', async () => {
    const { getServerMoment, links } = await eraseNoteTooLate();
    await pressButton('Dismiss notice');
    await runAndSettle(() => links.openUrl(getMomentLink(MOMENT_ID)));
    await pressButton('Visible to: Only me');

    await pressControl('radio', 'Friends');

    expect(screen.getByText(/Friends would see the old note/)).toBeOnTheScreen();
    expect(getServerMoment()?.visibility).toBe('private');
  });

  it('is shared again once the warning is accepted', async () => {
    const { getServerMoment } = await eraseNoteTooLate();
    await pressButton('Open that day');
    await pressButton('Visible to: Only me');
    await pressControl('radio', 'Friends');

    await pressButton('Share anyway');

    expect(getServerMoment()?.visibility).toBe('friends');
  });
});

describe('content that was added too late', () => {
  /** Dismisses the notice on Today and opens the day. */
  async function openDayWithLateContent() {
    const services = await renderWithMoment();
    await services.setOnline(false);
    await retakePhoto();
    await selectMood('Calm');
    await replaceNote('In a tunnel');
    await services.advanceToSeal();
    await services.setOnline(true);
    await pressButton('Dismiss notice');
    await runAndSettle(() => services.links.openUrl(getMomentLink(MOMENT_ID)));
    return services;
  }

  it('stays with its day, marked as not saved and without a retry', async () => {
    await openDayWithLateContent();

    expect(screen.getByText('Not saved, only on this phone')).toBeOnTheScreen();
    expect(screen.getByText('In a tunnel')).toBeOnTheScreen();
    expect(screen.getByText('Calm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('can be saved to the phone', async () => {
    const { fileSystem, photoLibrary } = await openDayWithLateContent();

    await pressButton('Save photo');

    const [file] = photoLibrary.saveMedia.mock.lastCall!;
    expect(fileSystem.files.get(file.path)).toContain('capture 1');
  });

  it('can be discarded after a confirmation', async () => {
    await openDayWithLateContent();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.queryByText('In a tunnel', { includeHiddenElements: true })).toBeNull();
  });
});

describe('unsaved content without a moment', () => {
  it('cannot be dismissed, since no day would show it', async () => {
    const { server, setOnline } = await renderWithMoment();
    await setOnline(false);
    await replaceNote('In a tunnel');
    server.deleteMoment(MOMENT_ID);

    await setOnline(true);

    expect(screen.getByText(/deleted on another phone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dismiss notice' })).toBeNull();
  });

  it('offers the text of an unreadable record', async () => {
    const services = createTestServices();
    await services.storage.setItem(
      getAccountStorageKey(TEST_USER_ID, 'outbox', `queue/${TEST_DATE}`),
      '{"note":"Fo',
    );
    await renderApp(services);

    await pressButton('Review');
    await pressButton('Copy or share its data');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith('{"note":"Fo');
  });
});

describe('a capture with a future date', () => {
  async function captureAndCorrectClock() {
    const services = createTestServices();
    services.clock.advanceTime(3 * DAY_MS);
    await renderApp(services);
    await runAndSettle(() => services.network.setOnline(false));
    await pressButton('Shutter');
    services.clock.setTime(TEST_TIME);
    return restartApp(services);
  }

  it('can be saved from Today', async () => {
    const { photoLibrary } = await captureAndCorrectClock();

    await pressButton('Review');
    await pressButton('Save photo');

    expect(photoLibrary.saveMedia).toHaveBeenCalledTimes(1);
  });

  it('can be discarded from Today', async () => {
    await captureAndCorrectClock();
    expect(screen.getByText('A photo dated 8 March wasn’t saved')).toBeOnTheScreen();

    await pressButton('Review');
    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.queryByText(/dated 8 March/, { includeHiddenElements: true })).toBeNull();
  });
});
