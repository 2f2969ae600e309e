import { getMomentId, getMomentLink, type Moment } from '@fernday/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { TEST_DATE } from '@/testing/momentFactory';
import { pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

describe('MomentTags', () => {
  /** Opens Ben's sealed moment. Cleo is the user's friend, and Dev is not. */
  function renderTaggedMoment(taggedUserIds: string[], blockedUserIds: string[] = []) {
    const localDate = '2027-03-01';
    const services = createTestServices({
      user: { friendIds: ['ben', 'cleo'], blockedUserIds },
      initialUrl: getMomentLink(getMomentId('ben', localDate)),
    });
    services.server.seedMoment({ ownerId: 'ben', localDate, visibility: 'friends', taggedUserIds });
    return renderApp(services);
  }

  it.each([
    [360, '3YouCleoDev'],
    [280, '3YouCleo'],
  ])(
    'shows the user first, the names that fit in %d points, and the count',
    async (width, expectedText) => {
      await renderTaggedMoment(['cleo', 'dev', 'ada']);
      const tagRow = screen.getByRole('button', { name: '3 people tagged' });

      await runAndSettle(() => fireEvent(tagRow, 'layout', { nativeEvent: { layout: { width } } }));

      expect(tagRow).toHaveTextContent(expectedText);
    },
  );

  it('leaves out a person whom the user has blocked', async () => {
    await renderTaggedMoment(['cleo', 'dev'], ['dev']);

    expect(screen.getByRole('button', { name: '1 person tagged' })).toHaveTextContent('1Cleo');
  });

  it('leaves out a person whose profile is unavailable', async () => {
    await renderTaggedMoment(['blocker', 'cleo']);

    expect(screen.getByRole('button', { name: '1 person tagged' })).toHaveTextContent('1Cleo');
  });

  it('removes the user’s tag with one tap', async () => {
    await renderTaggedMoment(['ada', 'cleo']);
    await pressButton('2 people tagged');

    await pressButton('Remove me');

    expect(screen.getByRole('button', { name: '1 person tagged' })).toBeOnTheScreen();
  });

  it('offers “Remove me” only to a tagged user', async () => {
    await renderTaggedMoment(['cleo']);

    await pressButton('1 person tagged');

    expect(screen.queryByRole('button', { name: 'Remove me' })).not.toBeOnTheScreen();
  });

  it('opens the story of a tagged friend', async () => {
    await renderTaggedMoment(['cleo']);
    await pressButton('1 person tagged');

    await pressButton('Cleo');

    expect(screen.getByRole('heading', { name: 'Cleo' })).toBeOnTheScreen();
  });

  it('sends a request to a tagged person who is not a friend', async () => {
    await renderTaggedMoment(['cleo', 'dev']);
    await pressButton('2 people tagged');

    await pressButton(/Add friend/);

    expect(screen.getByRole('button', { name: 'Dev, Request sent' })).toBeOnTheScreen();
  });
});

describe('TagPickerSheet', () => {
  async function renderPicker(fields: Partial<Moment> = {}, friendIds = ['ben', 'cleo']) {
    const services = createTestServices({ user: { friendIds } });
    services.server.seedMoment({ visibility: 'friends', ...fields });
    await renderApp(services);
    await pressButton('Tag friends');
    return services;
  }

  it('replaces the tags with the selection', async () => {
    const { server } = await renderPicker({ taggedUserIds: ['ben'] });

    await pressControl('checkbox', 'Cleo');
    await pressControl('checkbox', 'Ben');
    await pressButton('Done');

    expect(server.getMoment('ada', TEST_DATE)?.taggedUserIds).toEqual(['cleo']);
  });

  it('sends no tag before Done', async () => {
    const { server } = await renderPicker();

    await pressControl('checkbox', 'Cleo');

    expect(server.getMoment('ada', TEST_DATE)?.taggedUserIds).toEqual([]);
  });

  it('saves the selection just before midnight', async () => {
    const { clock, server } = await renderPicker();
    const { sealAt } = server.getMoment('ada', TEST_DATE)!;
    await pressControl('checkbox', 'Cleo');

    await runAndSettle(() => clock.setTime(sealAt - 1_000));

    expect(server.getMoment('ada', TEST_DATE)?.taggedUserIds).toEqual(['cleo']);
  });

  it('saves the selection when the user leaves the app', async () => {
    const { appState, server } = await renderPicker();
    await pressControl('checkbox', 'Cleo');

    await runAndSettle(() => appState.setActive(false));

    expect(server.getMoment('ada', TEST_DATE)?.taggedUserIds).toEqual(['cleo']);
  });

  it('shares a private moment together with its tags', async () => {
    const { server } = await renderPicker({ visibility: 'private' });
    await pressButton('Share and tag');
    await pressControl('checkbox', 'Cleo');
    expect(server.getMoment('ada', TEST_DATE)?.visibility).toBe('private');

    await pressButton('Done');

    expect(server.getMoment('ada', TEST_DATE)).toMatchObject({
      visibility: 'friends',
      taggedUserIds: ['cleo'],
    });
  });

  it('works offline', async () => {
    const { network } = await renderPicker();
    await runAndSettle(() => network.setOnline(false));

    await pressControl('checkbox', 'Cleo');

    expect(screen.getByRole('checkbox', { name: 'Cleo' })).toBeChecked();
  });

  it('gives a screen reader each friend’s handle, since names can be equal', async () => {
    await renderPicker({});

    expect(screen.getByRole('checkbox', { name: 'Ben' })).toHaveProp('accessibilityHint', '@ben');
  });

  it('disables a friend who removed their own tag', async () => {
    await renderPicker({ untaggedUserIds: ['ben'] });

    expect(screen.getByRole('checkbox', { name: 'Ben' })).toBeDisabled();
  });

  it('navigates to AddFriend when the user has no friends', async () => {
    await renderPicker({}, []);

    await pressButton('Add a friend');

    expect(screen.getByRole('heading', { name: 'Add a friend' })).toBeOnTheScreen();
  });
});
