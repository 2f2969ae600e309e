import { createAccount, createMoment, expect, test } from '../support';
import { openExportPage } from '../support/exportArchive';

test('the page of an unpacked export shows each day by month, offline', async ({
  backend,
  page,
}) => {
  const account = await createAccount(backend);
  const friend = await createAccount(backend, { displayName: 'Ben' });
  await createMoment(backend, account, {
    localDate: '2025-11-30',
    mood: 'calm',
    note: 'First frost',
    place: { lat: 52.52, lon: 13.4, label: '52.52° N, 13.40° E' },
    visibility: 'friends',
    taggedUserIds: [friend.id],
  });
  await createMoment(backend, account, { localDate: '2025-12-01', mediaType: 'video' });

  await openExportPage(backend, account, page);

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'November 2025',
    'December 2025',
  ]);
  await expect(page.getByRole('article').first().getByRole('paragraph')).toHaveText([
    'Calm',
    'First frost',
    'With Ben',
    '52.52° N, 13.40° E',
  ]);
  await expect(page.getByAltText('Photo from Sunday 30 November 2025')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(page.getByLabel('Video from Monday 1 December 2025')).not.toHaveJSProperty(
    'videoWidth',
    0,
  );
});

test('a note, a place and a name stay text in the page', async ({ backend, page }) => {
  const text = '</title></p><i>&amp; "שלום"';
  const account = await createAccount(backend, { displayName: text });
  const friend = await createAccount(backend, { displayName: text });
  await createMoment(backend, account, {
    daysAgo: 1,
    note: text,
    place: { lat: 0, lon: 0, label: text },
    visibility: 'friends',
    taggedUserIds: [friend.id],
  });

  await openExportPage(backend, account, page);

  await expect(page).toHaveTitle(`${text}’s journal · Fernday`);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`${text}’s journal`);
  await expect(page.getByRole('article').getByRole('paragraph')).toHaveText([
    text,
    `With ${text}`,
    text,
  ]);
});
