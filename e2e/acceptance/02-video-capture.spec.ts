import { BufferSource, Input, MP4 } from 'mediabunny';

import {
  createAccount,
  expect,
  holdShutter,
  readMedia,
  readMoments,
  test,
  waitUntilSaved,
} from '../support';

test('a hold that outlasts 10 s saves a video draft of 10 s', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account });

  await holdShutter(phone);
  await waitUntilSaved(phone);
  await phone.page.mouse.up();

  const moments = await readMoments(backend, account);
  expect(moments).toMatchObject([{ mediaType: 'video', state: 'draft' }]);
  expect(moments[0].durationMs).toBeLessThanOrEqual(10_000);

  const mp4 = await readMedia(backend, moments[0].mediaKey);
  const video = new Input({ source: new BufferSource(mp4), formats: [MP4] });
  expect(await video.computeDuration()).toBeCloseTo(10, 0);
});
