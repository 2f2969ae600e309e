import {
  createAccount,
  createMoment,
  getCalendarDay,
  holdShutter,
  openTab,
  type Phone,
  pressBack,
  readMedia,
  readMoments,
  readSharedFile,
  retakePhoto,
  tapShutter,
  test,
  waitForRetake,
  waitUntilSaved,
} from '../support';
import { exportArchive } from '../support/exportArchive';
import { getPin, openGlobe, openPin, shareOnGlobe } from '../support/globe';
import {
  createPatternPhoto,
  createPatternVideo,
  expectUprightElement,
  expectUprightExportedPhoto,
  expectUprightImage,
  expectUprightVideo,
} from '../support/testPattern';

async function recordVideo(phone: Phone, rotation: 90 | 180): Promise<void> {
  await phone.enqueueVideo(await createPatternVideo(phone.page, rotation));
  await holdShutter(phone);
  await phone.page.mouse.up();
}

test('a photo with any EXIF orientation is uploaded upright and without EXIF', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  let draft = await createMoment(backend, account);
  const phone = await openPhone({ account });

  for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8] as const) {
    await test.step(`orientation ${orientation}`, async () => {
      await phone.enqueuePhoto(await createPatternPhoto(orientation));

      await retakePhoto(phone);

      draft = await waitForRetake(backend, draft);
      await expectUprightImage(await readMedia(backend, draft.mediaKey));
      await expectUprightImage(await readMedia(backend, draft.thumbKey));
    });
  }
});

test('a video rotated by 180° is uploaded upright', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account });

  await recordVideo(phone, 180);

  await waitUntilSaved(phone);
  const [{ mediaKey, thumbKey }] = await readMoments(backend, account);
  await expectUprightVideo(await readMedia(backend, mediaKey), phone.page);
  await expectUprightImage(await readMedia(backend, thumbKey));
});

const CAPTURES = [
  {
    name: 'a mirrored and rotated front-camera photo',
    mediaSelector: '[data-testid$=".jpg"]:not([data-testid$=".thumb.jpg"]):visible',
    expectUprightFile: expectUprightExportedPhoto,
    async captureMedia(phone: Phone) {
      await phone.enqueuePhoto(await createPatternPhoto(7));
      await phone.page.getByRole('button', { name: 'Flip camera' }).click();
      await tapShutter(phone);
    },
  },
  {
    name: 'a video rotated by 90°',
    mediaSelector: 'video:visible',
    expectUprightFile: expectUprightVideo,
    captureMedia: (phone: Phone) => recordVideo(phone, 90),
  },
];

for (const { name, mediaSelector, expectUprightFile, captureMedia } of CAPTURES) {
  test(`${name} is upright wherever it appears`, async ({
    backend,
    globeCoordinates,
    openPhone,
  }) => {
    const account = await createAccount(backend);
    const phone = await openPhone({ account, coordinates: globeCoordinates });
    const { page } = phone;
    await captureMedia(phone);
    await shareOnGlobe(phone);
    const [{ localDate, thumbKey }] = await readMoments(backend, account);

    await test.step('widget', async () => {
      await phone.showHomeScreen();
      await expectUprightElement(page.getByRole('group', { name: 'Small widget' }));
      await phone.openApp();
    });

    await test.step('globe pin and viewer', async () => {
      await openGlobe(phone);
      await expectUprightElement(getPin(phone, globeCoordinates).getByTestId(/^globe\//));
      const viewer = await openPin(phone, globeCoordinates);
      await expectUprightElement(viewer.locator(mediaSelector));
      await viewer.getByRole('button', { name: 'Close' }).click();
    });

    await test.step('calendar thumbnail', async () => {
      await openTab(phone, 'Calendar');
      await expectUprightElement(getCalendarDay(phone, localDate).getByTestId(thumbKey));
    });

    await test.step('detail', async () => {
      await getCalendarDay(phone, localDate).click();
      await page.getByRole('button', { name: 'Show the whole' }).waitFor();
      await expectUprightElement(page.locator(mediaSelector));
      await pressBack(phone);
    });

    await test.step('poster', async () => {
      await page.getByRole('button', { name: 'Poster' }).click();
      await expectUprightImage(await readSharedFile(phone, 'Share poster'));
      await pressBack(phone);
    });

    await test.step('export', async () => {
      await openTab(phone, 'Today');
      const { files, moments } = await exportArchive(phone);
      await expectUprightFile(files[moments[0].file!], page);
    });
  });
}
