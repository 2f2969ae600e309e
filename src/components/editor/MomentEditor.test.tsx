import { errorMessages } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import {
  enterText,
  getTextInput,
  pressButton,
  pressControl,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';
import { renderWithMoment } from '@/testing/renderMoment';

const PLACE = { lat: 52.52, lon: 13.4, label: '52.52° N, 13.40° E' };
const FULL_NOTE = `${'a'.repeat(279)}👨‍👩‍👧‍👦`;

async function typeNote(text: string) {
  await pressButton('Add a note');
  await enterText('Note', text);
}

async function typeAcrossMidnight() {
  const services = await renderWithMoment();
  await runAndSettle(() => services.clock.setTime(services.moment.sealAt - 30_000));
  await typeNote('Almost midnight');
  await runAndSettle(() => services.clock.advanceTime(3_000));
  await services.advanceToSeal();
  return services;
}

describe('the note', () => {
  it('saves 3 s after the first keystroke, without a button press', async () => {
    const { clock, getServerMoment } = await renderWithMoment();
    await typeNote('Fog on the river ');

    await runAndSettle(() => clock.advanceTime(3_000));

    expect(getServerMoment()?.note).toBe('Fog on the river');
  });

  it('is written twice during 6 s of typing', async () => {
    const { clock, server } = await renderWithMoment();
    await pressButton('Add a note');

    for (const text of ['F', 'Fo', 'Fog', 'Fogg', 'Foggy', 'Foggy!']) {
      await enterText('Note', text);
      await runAndSettle(() => clock.advanceTime(1_000));
    }

    expect(server.usage.documentWriteCount).toBe(2);
  });

  it.each(['Done', 'Dismiss'])('saves at once on %s', async buttonName => {
    const { getServerMoment } = await renderWithMoment();
    await typeNote('Fog');

    await pressButton(buttonName);

    expect(getServerMoment()?.note).toBe('Fog');
  });

  it('saves at once when the user leaves the app', async () => {
    const { appState, getServerMoment } = await renderWithMoment();
    await typeNote('Fog');

    await runAndSettle(() => appState.setActive(false));

    expect(getServerMoment()?.note).toBe('Fog');
  });

  it('saves ahead of its interval just before midnight', async () => {
    const { clock, getServerMoment, moment } = await renderWithMoment();
    await runAndSettle(() => clock.setTime(moment.sealAt - 2_000));
    await typeNote('Fog');

    await runAndSettle(() => clock.advanceTime(1));

    expect(getServerMoment()?.note).toBe('Fog');
  });

  it('is not written when it is closed unmodified', async () => {
    const { getServerMoment, moment, server, setOnline } = await renderWithMoment({ note: 'Fog' });
    await pressButton('Edit note: Fog');
    await setOnline(false);
    server.saveMoment({ ...moment, note: 'Sun' });

    await pressButton('Done');
    await setOnline(true);

    expect(getServerMoment()?.note).toBe('Sun');
  });

  it('shows an update from another phone while it is open and unmodified', async () => {
    const { moment, server } = await renderWithMoment({ note: 'Fog' });
    await pressButton('Edit note: Fog');

    await runAndSettle(() => server.saveMoment({ ...moment, note: 'Sun' }));

    expect(getTextInput('Note')).toHaveDisplayValue('Sun');
  });

  it('does not repeat an autosave over a later note from another phone', async () => {
    const { clock, getServerMoment, moment, server } = await renderWithMoment();
    await typeNote('Fog');
    await runAndSettle(() => clock.advanceTime(3_000));
    await runAndSettle(() => server.saveMoment({ ...moment, note: 'Sun' }));

    await pressButton('Done');

    expect(getServerMoment()?.note).toBe('Sun');
  });

  it('counts a family emoji as one of 280 characters', async () => {
    const { clock, getServerMoment } = await renderWithMoment();

    await typeNote(FULL_NOTE);
    await runAndSettle(() => clock.advanceTime(3_000));

    expect(screen.getByText('280/280')).toBeOnTheScreen();
    expect(getServerMoment()?.note).toBe(FULL_NOTE);
  });

  it('shows a length error at 281 characters and preserves the text', async () => {
    await renderWithMoment();
    await typeNote(`${FULL_NOTE}!`);

    await pressButton('Dismiss');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['note-too-long']);
    expect(getTextInput('Note')).toHaveDisplayValue(`${FULL_NOTE}!`);
  });

  it('survives a restart while it is too long', async () => {
    const services = await renderWithMoment();
    await typeNote(`${FULL_NOTE}!`);
    await runAndSettle(() => services.clock.advanceTime(3_000));

    await restartApp(services);
    await pressButton(/^Edit note/);

    expect(getTextInput('Note')).toHaveDisplayValue(`${FULL_NOTE}!`);
  });

  it('has no length error once it is shortened', async () => {
    const { clock } = await renderWithMoment();
    await typeNote(`${FULL_NOTE}!`);
    await runAndSettle(() => clock.advanceTime(3_000));

    await enterText('Note', 'Fog');
    await pressButton('Done');

    expect(screen.queryByText(/Too long/)).toBeNull();
  });

  it('re-renders neither the media nor the tab bar while it is typed', async () => {
    const { GlassView, VideoPlayer } = await renderWithMoment({ mediaType: 'video' });
    await pressButton('Add a note');
    GlassView.mockClear();
    VideoPlayer.mockClear();

    await enterText('Note', 'Fog');

    expect(VideoPlayer).not.toHaveBeenCalled();
    expect(GlassView).not.toHaveBeenCalled();
  });

  it('becomes read-only at midnight, with its text and an explanation', async () => {
    await typeAcrossMidnight();

    expect(getTextInput('Note').props).toMatchObject({ readOnly: true, value: 'Almost midnight' });
    expect(screen.getByRole('alert')).toHaveTextContent(/sealed at midnight/);
  });

  it('creates no moment for the new day when it is closed after midnight', async () => {
    const { server } = await typeAcrossMidnight();

    await pressButton('Done');

    expect([...server.moments.values()]).toMatchObject([{ note: 'Almost midnight' }]);
  });

  it('can be copied when it reached the server only after sealing', async () => {
    const { clock, moment, network, shareSheet } = await renderWithMoment();
    await runAndSettle(() => network.setOnline(false));
    await typeNote('Written in a tunnel');
    await pressButton('Done');
    await runAndSettle(() => clock.setTime(moment.sealAt));
    await runAndSettle(() => network.setOnline(true));

    await pressButton('Review');
    await pressButton('Copy or share note');

    expect(shareSheet.shareText).toHaveBeenCalledWith('Written in a tunnel');
  });
});

describe('the visibility selector', () => {
  it('shares with friends', async () => {
    const { getServerMoment } = await renderWithMoment();

    await pressControl('radio', 'Friends');

    expect(getServerMoment()?.visibility).toBe('friends');
  });

  it('disables the globe, with the reason, when location is denied', async () => {
    await renderWithMoment({}, { permissions: { location: 'denied' } });

    expect(screen.getByRole('radio', { name: 'Globe' })).toBeDisabled();
    expect(screen.getByText(/needs location/)).toBeOnTheScreen();
  });

  it('does not share to the globe when the explanation is declined', async () => {
    const { getServerMoment } = await renderWithMoment({ place: PLACE });

    await pressControl('radio', 'Globe');
    await pressButton('Not now');

    expect(getServerMoment()?.visibility).toBe('private');
  });

  it('explains the globe only before the first share', async () => {
    const { getServerMoment } = await renderWithMoment({ place: PLACE });
    await pressControl('radio', 'Globe');
    await pressButton('Share on the globe');
    await pressControl('radio', 'Friends');

    await pressControl('radio', 'Globe');

    expect(getServerMoment()?.visibility).toBe('globe');
  });

  it('asks before a change to private clears the tags', async () => {
    const { getServerMoment } = await renderWithMoment({
      visibility: 'friends',
      taggedUserIds: ['ben'],
    });
    await pressControl('radio', 'Only me');
    expect(getServerMoment()?.visibility).toBe('friends');

    await pressButton('Make it private');

    expect(getServerMoment()).toMatchObject({ visibility: 'private', taggedUserIds: [] });
  });
});
