import { AppError, EXPORT_TIMEOUT_MS, EXPORT_TTL_MS, type ExportVolume } from '@fernday/domain';
import { errorMessages } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import { seedExport } from '@/lib/export/testing/seedExport';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { pressButton, runAndSettle } from '@/testing/renderApp';

import { renderSettings } from './testing/renderSettings';

async function renderExport(services = createTestServices()) {
  await renderSettings(services);
  await pressButton('Export everything');
  return services;
}

function finishExport(services: TestServices, fields: Partial<ExportVolume> = {}): void {
  const job = seedExport(services.server, services.clock.now());
  services.repositories.account.setExportJob({
    ...job,
    volumes: [{ ...job.volumes[0]!, ...fields }],
  });
}

function renderReadyExport(fields?: Partial<ExportVolume>) {
  const services = createTestServices();
  finishExport(services, fields);
  return renderExport(services);
}

/** Makes the next download stop at `fraction` until it is aborted. */
function stallDownload({ fileTransfer }: TestServices, fraction: number): void {
  jest.spyOn(fileTransfer, 'downloadFile').mockImplementationOnce(({ onProgress, signal }) => {
    onProgress?.(fraction);
    return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
  });
}

function expectHeading(name: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('the job', () => {
  it('cannot be requested again while it is queued', async () => {
    await renderExport();

    await pressButton('Create export');

    expect(screen.getByRole('button', { name: 'Preparing…' })).toBeDisabled();
  });

  it('says that the phone is offline while it is queued', async () => {
    const { network } = await renderExport();
    await pressButton('Create export');

    await runAndSettle(() => network.setOnline(false));

    expectHeading('You’re offline');
  });

  it('shows its size and times when it becomes ready', async () => {
    const services = await renderExport();
    await pressButton('Create export');

    await runAndSettle(() => finishExport(services, { momentCount: 3, byteCount: 1_200_000 }));

    expect(
      screen.getByText('3 moments · 1.2 MB Made at 13:00 today Available until 13:00 tomorrow'),
    ).toBeOnTheScreen();
  });

  it('can be retried after it has timed out', async () => {
    const { clock } = await renderExport();
    await pressButton('Create export');
    await runAndSettle(() => clock.advanceTime(EXPORT_TIMEOUT_MS));

    await pressButton('Try again');

    expectHeading('Packing up your journal');
  });

  it('expires after 24 hours', async () => {
    const { clock } = await renderReadyExport();

    await runAndSettle(() => clock.advanceTime(EXPORT_TTL_MS));

    expectHeading('Your last export has expired');
  });

  it('can be replaced while it is ready', async () => {
    await renderReadyExport();

    await pressButton('Start a new export');

    expectHeading('Packing up your journal');
  });

  it('shows missingFileCount', async () => {
    await renderReadyExport({ missingFileCount: 2 });

    expect(screen.getByText('2 files couldn’t be found')).toBeOnTheScreen();
  });

  it('shows missingDates', async () => {
    await renderReadyExport({ missingFileCount: 1, missingDates: ['2027-03-04'] });

    expect(screen.getByText(/^Missing: 4 Mar 2027\./)).toBeOnTheScreen();
  });

  it('loads on retry after an error', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.repositories.account, 'subscribeToExportJob')
      .mockImplementationOnce((_userId, observer) => {
        observer.onError(new AppError('unreachable', 'Offline'));
        return () => {};
      });
    await renderExport(services);

    await pressButton('Try again');

    expectHeading('Your journal, to keep');
  });
});

describe('an export that is older than the journal', () => {
  beforeEach(async () => {
    const services = createTestServices();
    finishExport(services);
    jest.spyOn(services.repositories.account, 'isExportCurrent').mockResolvedValue(false);
    await renderExport(services);
  });

  it('is not offered for download', () => {
    expectHeading('Time for a fresh export');
    expect(screen.queryByRole('button', { name: 'Download' })).not.toBeOnTheScreen();
  });

  it('can still be chosen', async () => {
    await pressButton('Use that export');

    expectHeading('Your earlier export');
  });
});

describe('an export of two volumes', () => {
  beforeEach(async () => {
    const services = createTestServices();
    services.server.seedMoment({ localDate: '2027-03-03' });
    services.server.seedMoment({ localDate: '2027-03-04' });
    services.repositories.account.setExportJob(
      seedExport(services.server, services.clock.now(), 1),
    );
    await renderExport(services);
    await pressButton('Download part 1');
    await pressButton('Save');
  });

  it('continues with the second volume after the screen is reopened', async () => {
    await pressButton('Back');
    await pressButton('Export everything');

    expect(screen.getByRole('button', { name: 'Download part 2' })).toBeOnTheScreen();
  });

  it('says when both are saved', async () => {
    await pressButton('Download part 2');
    await pressButton('Save');

    expectHeading('Every part is saved');
  });
});

describe('the download', () => {
  it.each([
    ['Save', 'saveFile'],
    ['Share', 'shareFile'],
  ] as const)('is passed to the system on %s', async (buttonName, methodName) => {
    const { shareSheet } = await renderReadyExport();

    await pressButton('Download');
    await pressButton(buttonName);

    expect(shareSheet[methodName]).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'fernday-2027-03-05.zip' }),
    );
  });

  it('shows its progress', async () => {
    stallDownload(await renderReadyExport(), 0.42);

    await pressButton('Download');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 42 });
  });

  it('is paused without an error', async () => {
    stallDownload(await renderReadyExport(), 0.42);
    await pressButton('Download');

    await pressButton('Pause');

    expectHeading('Your export is ready');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('shows the storage-full error', async () => {
    const { fileTransfer } = await renderReadyExport();
    jest
      .spyOn(fileTransfer, 'downloadFile')
      .mockRejectedValue(new AppError('storage-full', 'Full'));

    await pressButton('Download');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['storage-full']);
  });

  it('is removed from the app when the screen closes', async () => {
    const { fileSystem } = await renderReadyExport();
    await pressButton('Download');
    expect(fileSystem.files.size).toBe(1);

    await pressButton('Back');

    expect(fileSystem.files.size).toBe(0);
  });
});
