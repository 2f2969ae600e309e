import { addLocalDays, AppError, getSealTime } from '@fernday/domain';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildDayOneFiles, type SampleDay } from '@/lib/import/sources/testing/archiveBuilders';
import { createTestServices } from '@/testing/createTestServices';
import { UNDECODABLE_MEDIA } from '@/testing/fakeMediaProcessor';
import { buildFakeArchive } from '@/testing/fakeZipArchive';
import { TEST_DATE, TEST_TIME_ZONE, TEST_USER_ID } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';
import { pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

const MIDNIGHT = getSealTime(TEST_DATE, TEST_TIME_ZONE).getTime();
const DAYS = [{ localDate: '2025-06-10' }, { localDate: '2025-06-11' }];

async function chooseFile(content: string) {
  const services = await renderApp();
  services.documentPicker.queueFiles({ 'journal.zip': content });
  await pressButton(/Already have daily photos/);
  await pressButton(/^Day One/);
  return services;
}

function openReview(days: SampleDay[] = DAYS) {
  return chooseFile(buildFakeArchive(buildDayOneFiles(days)));
}

async function startImport() {
  await pressButton(/^Bring in \d+ days?$/);
  await pressButton('Start import');
}

it('does not listen to the import record on Today without an import', async () => {
  const services = createTestServices();
  const subscribeToRecord = jest.spyOn(services.repositories.imports, 'subscribeToRecord');

  await renderApp(services);

  expect(subscribeToRecord).not.toHaveBeenCalled();
});

it('names the cause of a refusal', async () => {
  await chooseFile(buildFakeArchive({ 'recipe.txt': 'Pancakes' }));

  expect(screen.getByText(/isn’t an export from Day One/)).toBeOnTheScreen();
});

describe('the review', () => {
  it('saves the chosen photo, and no skipped day', async () => {
    const { server } = await openReview([...DAYS, { localDate: '2025-06-10', note: 'Ferry' }]);

    await pressButton('10 June 2025, 2 photos');
    await pressControl('radio', 'Photo 2 of 2');
    await pressButton('Done');
    await pressButton('11 June 2025');
    await pressButton('Skip this day');
    await startImport();

    expect([...server.moments.values()]).toMatchObject([
      { localDate: '2025-06-10', note: 'Ferry' },
    ]);
  });

  it('says why there is no day to bring in', async () => {
    await openReview([{ localDate: TEST_DATE }]);

    await pressButton('1 day since you joined is left out');

    expect(screen.getByText('Friday 5 March 2027')).toBeOnTheScreen();
  });

  it('is discarded only after a confirmation', async () => {
    await openReview();

    await pressButton('Back');
    await pressButton('Leave');

    expect(screen.getByText('Already have daily photos?')).toBeOnTheScreen();
  });
});

describe('the job', () => {
  it('keeps the screen awake until it is paused', async () => {
    const { repositories, screenAwake } = await openReview();
    jest.spyOn(repositories.imports, 'uploadFile').mockImplementation(neverSettle);
    await startImport();
    expect(screenAwake.setKeepAwakeEnabled).toHaveBeenLastCalledWith(true);

    await pressButton('Pause');

    expect(screenAwake.setKeepAwakeEnabled).toHaveBeenLastCalledWith(false);
  });

  it('can be opened again from Today', async () => {
    const { network } = await openReview();
    await runAndSettle(() => network.setOnline(false));
    await startImport();
    await pressButton('Back');

    await pressButton('Open import');

    expect(screen.getByRole('heading', { name: 'Waiting for a connection' })).toBeOnTheScreen();
  });

  it('continues after a failure on request', async () => {
    const { repositories, server } = await openReview();
    const error = new AppError('storage-full', 'No space left on device');
    jest.spyOn(repositories.imports, 'createUploadUrls').mockRejectedValueOnce(error);
    await startImport();

    await pressButton('Try again');

    expect(server.getMoment(TEST_USER_ID, '2025-06-10')).toMatchObject({ importedFrom: 'day-one' });
  });

  it('lists a day that could not be read', async () => {
    await openReview([...DAYS, { localDate: '2025-06-12', content: UNDECODABLE_MEDIA }]);
    await startImport();

    await pressButton('See which');

    expect(screen.getByText('Thursday 12 June 2025')).toBeOnTheScreen();
  });

  it('leads to a moment that names its source and is sealed only at midnight', async () => {
    const { clock } = await openReview();
    await startImport();
    await pressButton('Open calendar');

    await pressButton(/^Tuesday 10 June 2025/);
    expect(screen.getByText('12:00 · Imported from Day One')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Permanent at midnight' })).toBeOnTheScreen();

    await runAndSettle(() => clock.setTime(MIDNIGHT));
    expect(screen.getByRole('button', { name: 'Sealed' })).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it('disappears at midnight', async () => {
    const { clock } = await openReview();
    await startImport();

    await runAndSettle(() => clock.setTime(MIDNIGHT));

    expect(screen.queryByRole('button', { name: 'Undo import' })).toBeNull();
    expect(screen.getByText('These days are now permanent')).toBeOnTheScreen();
  });

  it('removes only the days that were saved after midnight', async () => {
    const days = range(27).map(index => ({ localDate: addLocalDays('2025-06-01', index) }));
    const { clock, repositories, server } = await openReview(days);
    const { importDays } = repositories.imports;
    jest
      .spyOn(repositories.imports, 'importDays')
      .mockImplementationOnce(request =>
        importDays(request).finally(() => clock.setTime(MIDNIGHT)),
      );
    await startImport();

    await pressButton('Undo import');
    expect(screen.getByText(/before midnight are permanent/)).toBeOnTheScreen();
    await pressButton('Remove 2 days');

    expect(server.moments.size).toBe(25);
  });

  it('on another phone replaces the result on this one', async () => {
    const { repositories } = await openReview();
    await startImport();

    await runAndSettle(() => repositories.imports.undoImport());

    expect(screen.getByRole('heading', { name: 'This import was undone' })).toBeOnTheScreen();
  });

  it('is offered before the listener has delivered the record', async () => {
    const { repositories } = await openReview();
    jest.spyOn(repositories.imports, 'subscribeToRecord').mockReturnValue(() => {});

    await startImport();

    expect(screen.getByRole('button', { name: 'Undo import' })).toBeOnTheScreen();
  });

  it('on a later day does not mark a permanent import as undone', async () => {
    const { clock, repositories } = await openReview();
    await startImport();
    await runAndSettle(() => clock.setTime(MIDNIGHT));

    await runAndSettle(() => repositories.imports.undoImport());

    expect(screen.getByRole('heading', { name: '2 days brought in' })).toBeOnTheScreen();
  });
});
