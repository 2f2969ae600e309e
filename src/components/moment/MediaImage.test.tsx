import { MINUTE_MS, SECOND_MS } from '@fernday/domain';
import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

/** Opens a calendar with one thumbnail, whose downloads end with the HTTP `status`. */
async function openFailedThumbnail(status: number) {
  const services = createTestServices();
  const { thumbKey } = services.server.seedMoment({ localDate: '2027-03-01' });
  const downloadFile = jest
    .spyOn(services.fileTransfer, 'downloadFile')
    .mockResolvedValue({ status });
  await renderApp(services);
  await pressControl('tab', 'Calendar');
  const queryThumbnail = () => screen.queryByTestId(thumbKey, { includeHiddenElements: true });
  return { ...services, downloadFile, queryThumbnail };
}

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

it('shows the thumbnail after the media store recovers', async () => {
  const { downloadFile, queryThumbnail } = await openFailedThumbnail(500);
  expect(queryThumbnail()).toBeNull();

  downloadFile.mockRestore();
  await advanceTimers(2 * SECOND_MS);

  expect(queryThumbnail()).not.toBeNull();
});

it('doubles the delay after each failed download', async () => {
  const { downloadFile } = await openFailedThumbnail(500);

  await advanceTimers(40 * SECOND_MS);

  // The attempts start after 0, 1, 3, 7, 15, 31 and 63 s, less up to a quarter for jitter.
  expect(downloadFile).toHaveBeenCalledTimes(6);
});

it('retries at once after a reconnect', async () => {
  const { downloadFile, network, queryThumbnail } = await openFailedThumbnail(500);
  await advanceTimers(2 * MINUTE_MS);
  downloadFile.mockRestore();

  await runAndSettle(() => network.setOnline(false));
  await runAndSettle(() => network.setOnline(true));

  expect(queryThumbnail()).not.toBeNull();
});

it('does not retry a missing file', async () => {
  const { downloadFile } = await openFailedThumbnail(404);

  await advanceTimers(MINUTE_MS);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});
