import { DAY_MS } from '@fernday/domain';

import { generatePosts, storePosts } from '../../dev/seed/globe';
import {
  captureRetake,
  openTab,
  type Phone,
  pressBack,
  runJobs,
  saveScreenshots,
  test as baseTest,
} from '../support';
import { createAccountAt, waitForTodayMoment } from '../support/globe';
import { pressButton, SIZE_VARIANTS, STALLED_LATENCY_MS } from './steps';

const HIGH_DENSITY_POST_COUNT = 480;

const test = baseTest.extend<{ phone: Phone }>({
  async phone({ backend, openPhone }, provide) {
    const phone = await openPhone({
      account: await createAccountAt(backend, { lat: 40.9, lon: 11.5 }),
    });
    await waitForTodayMoment(phone);
    await provide(phone);
  },
});

// All accounts share one globe, so the high-density test must not run in parallel with the others.
test.describe.configure({ mode: 'default' });

async function openLoadedGlobe(phone: Phone): Promise<void> {
  await openTab(phone, 'Globe');
  await phone.page.getByText(/\d moments today/).waitFor();
}

async function zoomInOnRome(phone: Phone): Promise<void> {
  await pressButton(phone, 'Zoom in');
  await pressButton(phone, 'Zoom in');
}

async function saveMapAndListScreenshots(
  phone: Phone,
  state: string,
  options?: typeof SIZE_VARIANTS,
): Promise<void> {
  await saveScreenshots(phone, `globe-${state}`, options);
  await pressButton(phone, 'Show as a list');
  await saveScreenshots(phone, `globe-list-${state}`, options);
  await pressBack(phone);
}

test('globe with posts, then offline', async ({ phone }) => {
  await openLoadedGlobe(phone);
  await saveMapAndListScreenshots(phone, 'full', SIZE_VARIANTS);
  await phone.setAirplaneMode(true);
  await saveMapAndListScreenshots(phone, 'offline');
});

test('cards and the full-screen viewer', async ({ phone }) => {
  const { mouse } = phone.page;
  await openLoadedGlobe(phone);
  await pressButton(phone, /Someone’s photo.*60\.2° N/);
  await saveScreenshots(phone, 'globe-card-photo', SIZE_VARIANTS);

  await phone.page
    .getByRole('button', { name: 'Show full screen' })
    .hover({ position: { x: 320, y: 110 } });
  await mouse.down();
  await mouse.move(40, 620, { steps: 12 });
  await mouse.up();
  await saveScreenshots(phone, 'globe-card-swiped');

  await pressButton(phone, 'Show as a list');
  await pressButton(phone, /Someone’s video/);
  await saveScreenshots(phone, 'globe-viewer-video', SIZE_VARIANTS);
  await pressButton(phone, 'Show on map');
  await saveScreenshots(phone, 'globe-card-video');
});

test('report sheet', async ({ phone }) => {
  await openLoadedGlobe(phone);
  await pressButton(phone, /Someone’s photo.*60\.2° N/);
  await pressButton(phone, 'Report');
  await saveScreenshots(phone, 'globe-report-open', SIZE_VARIANTS);
  await phone.page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await phone.setAirplaneMode(true);
  await pressButton(phone, 'Report and hide');
  await phone.page.getByRole('alert').waitFor();
  await saveScreenshots(phone, 'globe-report-offline');
});

test('globe while loading', async ({ phone }) => {
  await phone.updateSettings({ networkLatencyMs: STALLED_LATENCY_MS });
  await openTab(phone, 'Globe');
  await saveMapAndListScreenshots(phone, 'loading');
});

test('globe without posts', async ({ phone }) => {
  await openLoadedGlobe(phone);
  await phone.setTime(new Date(Date.now() + 2 * DAY_MS));
  await phone.page.getByText('No moments yet today').waitFor();
  await saveMapAndListScreenshots(phone, 'empty', SIZE_VARIANTS);
});

test('globe that cannot load', async ({ phone }) => {
  await phone.setAirplaneMode(true);
  await openTab(phone, 'Globe');
  await phone.page.getByRole('button', { name: 'Try again' }).waitFor();
  await saveMapAndListScreenshots(phone, 'error');

  await phone.setAirplaneMode(false);
  await phone.page.getByText(/\d+ moments? today/).waitFor();
});

test('consent and retake sheets', async ({ phone }) => {
  await phone.page.getByRole('radio', { name: 'Globe' }).click();
  await saveScreenshots(phone, 'globe-consent-open', SIZE_VARIANTS);
  await pressButton(phone, 'Share on the globe');
  await captureRetake(phone);
  await phone.page.getByRole('button', { name: 'Keep on the globe' }).waitFor();
  await saveScreenshots(phone, 'globe-retake-open');
  await pressButton(phone, 'Friends only');
  await phone.waitForNetworkIdle();
});

test('globe with a high post density', async ({ backend, phone }) => {
  const posts = generatePosts(HIGH_DENSITY_POST_COUNT, new Date());
  await Promise.all(posts.map((post, index) => backend.mediaLibrary.storeMedia(post, index)));
  await storePosts(backend, posts);
  try {
    await runJobs(backend, ['expireGlobePosts']);
    await openLoadedGlobe(phone);
    await saveScreenshots(phone, 'globe-high-density');
    await zoomInOnRome(phone);
    await saveScreenshots(phone, 'globe-high-density-max-zoom');
    await pressButton(phone, /^(9|\d\d) moments near 4[0-4]\.\d° N, 1\d\.\d° E/);
    await saveScreenshots(phone, 'globe-list-area');
  } finally {
    // One commit, because the emulator resends the result of every listener after each.
    const batch = backend.firestore.batch();
    posts.forEach(({ id }) => batch.delete(backend.firestore.doc(`globePosts/${id}`)));
    await batch.commit();
  }
});
