import type { Moment } from '@fernday/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { getVideoStillKey } from '@/lib/media/mediaCache';
import { createTestServices } from '@/testing/createTestServices';
import { pressButton, pressControl, runAndSettle } from '@/testing/renderApp';

import { openCalendar } from './testing/openCalendar';

const MOMENTS: Partial<Moment>[] = [
  { localDate: '2027-03-02', mood: 'happy', note: 'Note: rain all day' },
  { localDate: '2027-02-10', mood: 'calm', note: 'Note: river walk' },
  { localDate: '2024-06-09', mood: 'happy', note: 'Note: Café with Jo' },
];

async function openTimeline(services = createTestServices()) {
  await openCalendar(MOMENTS, services);
  await pressControl('radio', 'Timeline');
  return services;
}

function listRowLabels(): string[] {
  return screen.queryAllByLabelText(/Note: /).map(row => row.props.accessibilityLabel);
}

it('lists moments newest first', async () => {
  await openTimeline();

  expect(listRowLabels().slice(0, 2)).toEqual([
    'Tuesday 2 March, photo, happy. Note: rain all day',
    'Wednesday 10 February, photo, calm. Note: river walk',
  ]);
});

it('opens on the month that the month view shows', async () => {
  await openCalendar(MOMENTS);
  await pressButton('Previous month');

  await pressControl('radio', 'Timeline');

  expect(listRowLabels()[0]).toContain('river walk');
});

it('keeps the month of its scrubber for the month view', async () => {
  await openTimeline();
  const scrubber = screen.getByRole('adjustable', { name: 'Go to a month' });
  await runAndSettle(() =>
    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );

  await pressControl('radio', 'Month');

  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
});

it('shows the full-size still of a video', async () => {
  const services = createTestServices();
  const { mediaKey } = services.server.seedMoment({ localDate: '2027-03-04', mediaType: 'video' });
  await openTimeline(services);

  await runAndSettle();

  expect(
    screen.getByTestId(getVideoStillKey(mediaKey), { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('shows times on a 12-hour clock when the phone does', async () => {
  const services = createTestServices();
  services.locale.uses24HourClock.mockReturnValue(false);

  await openTimeline(services);

  expect(screen.getByLabelText(/rain all day/)).toHaveTextContent(/Only me · 9:00 AM/);
});

it('shows a capture time in the phone’s zone when the phone lacks the capture zone', async () => {
  const services = createTestServices();
  const moment = services.server.seedMoment({ localDate: '2027-03-04', note: 'New zone' });
  services.server.saveMoment({ ...moment, timeZone: 'America/Future_City' });

  await openTimeline(services);

  expect(screen.getByLabelText(/New zone/)).toHaveTextContent(/Only me · 09:00/);
});
