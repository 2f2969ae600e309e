import { createPlace, getPlaceKey } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { enterText, getTextInput, pressButton, pressControl } from '@/testing/renderApp';
import { renderMomentDetail, renderWithMoment } from '@/testing/renderMoment';

const PLACE = createPlace({ lat: 52.52, lon: 13.4 });

it('shows the place of a friend’s moment on a map, without the user’s name for it', async () => {
  await renderMomentDetail(
    { ownerId: 'ben', visibility: 'friends', place: PLACE },
    { user: { friendIds: ['ben'], placeNames: { [getPlaceKey(PLACE)]: 'Home' } } },
  );

  await pressButton(PLACE.label);

  expect(screen.getByLabelText(`Map of ${PLACE.label}`)).toBeOnTheScreen();
  expect(screen.queryByText(/Home|this place/)).toBeNull();
});

it('does not write a place name to the moment that friends read', async () => {
  const { getServerMoment, moment } = await renderWithMoment({
    place: PLACE,
    visibility: 'friends',
  });

  await pressButton(PLACE.label);
  await pressButton('Name this place');
  await enterText('Place name', 'Home');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Home' })).toBeOnTheScreen();
  expect(getServerMoment()).toEqual(moment);
});

it('keeps a place name that is being typed at midnight', async () => {
  const { advanceToSeal } = await renderWithMoment({ place: PLACE });
  await pressButton(PLACE.label);
  await pressButton('Name this place');
  await enterText('Place name', 'Home');

  await advanceToSeal();

  expect(getTextInput('Place name')).toHaveDisplayValue('Home');
});

it('does not print a place name on a poster', async () => {
  await renderWithMoment(
    { place: PLACE, visibility: 'friends' },
    { user: { placeNames: { [getPlaceKey(PLACE)]: 'Home' } } },
  );

  await pressControl('tab', 'Calendar');
  await pressButton('Poster');

  expect(screen.getByLabelText(/^Poster for/)).not.toHaveTextContent(/Home/);
});
