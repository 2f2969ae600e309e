import { createPlace, getPlaceKey } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { enterText, pressButton, pressControl, runAndSettle } from '@/testing/renderApp';

import { openCalendar } from './testing/openCalendar';

const PLACE = createPlace({ lat: 54.18, lon: 12.08 });
const MOMENTS = [
  {
    localDate: '2027-03-01',
    note: 'Low tide',
    place: PLACE,
    taggedUserIds: ['ben'],
    visibility: 'friends' as const,
  },
  {
    localDate: '2027-03-02',
    note: 'Rain',
    taggedUserIds: ['cleo'],
    visibility: 'friends' as const,
  },
];
const USER = {
  friendIds: ['ben'],
  blockedUserIds: ['cleo'],
  placeNames: { [getPlaceKey(PLACE)]: 'Our beach' },
};

async function openSearch(viewName = 'Month') {
  await openCalendar(MOMENTS, createTestServices({ user: USER }));
  await pressControl('radio', viewName);
  await pressButton('Search and filter');
}

it.each(['Year', 'Map'])('finds a moment by person and place name from %s', async viewName => {
  await openSearch(viewName);

  await enterText('Search your moments', 'ben beach');

  expect(screen.getByText('1 moment found')).toBeOnTheScreen();
  expect(screen.getByText('Our beach · With Ben')).toBeOnTheScreen();
});

it('filters by a tagged person', async () => {
  await openSearch();

  await pressControl('checkbox', 'Ben');

  expect(screen.getByText('1 moment found')).toBeOnTheScreen();
});

it('plays the results', async () => {
  await openSearch();
  await enterText('Search your moments', 'tide');

  await pressButton('Play these moments');

  expect(screen.getByRole('adjustable', { name: '“tide”' })).toHaveAccessibilityValue({
    text: '1 of 1',
  });
});

it('does not name a tagged person who is blocked', async () => {
  await openSearch();

  expect(screen.queryByText(/Cleo/)).toBeNull();
});

describe('search without a network', () => {
  function listResultLabels(): string[] {
    return screen.queryAllByLabelText(/Note: /).map(row => row.props.accessibilityLabel);
  }

  beforeEach(async () => {
    const { network } = await openCalendar([
      { localDate: '2027-03-02', mood: 'happy', note: 'Note: rain all day' },
      { localDate: '2027-02-10', mood: 'calm', note: 'Note: river walk' },
      { localDate: '2024-06-09', mood: 'happy', note: 'Note: Café with Jo' },
    ]);
    await runAndSettle(() => network.setOnline(false));
    await pressButton('Search and filter');
  });

  it('finds a note from years ago, ignoring case and accents', async () => {
    await enterText('Search your moments', 'CAFE');

    expect(listResultLabels()).toEqual([expect.stringContaining('Café with Jo')]);
  });

  it('filters by mood', async () => {
    await pressControl('checkbox', 'Calm');

    expect(listResultLabels()).toEqual([expect.stringContaining('river walk')]);
  });

  it('ignores a late layout event from a row that the search has removed', async () => {
    const { onLayout } = screen.UNSAFE_root.findAll(
      ({ props }) => props.index > 1 && props.onLayout,
    ).find(cell => cell.findAllByProps({ testID: 'search-result' }).length > 0)!.props;
    await enterText('Search your moments', 'river');

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 90 } } })).not.toThrow();
  });

  it('offers to clear a search that finds nothing', async () => {
    await enterText('Search your moments', 'zeppelin');

    await pressButton('Clear search');

    expect(screen.getByLabelText(/rain all day/)).toBeOnTheScreen();
  });
});
