import { getMomentId, getMomentLink } from '@fernday/domain';
import sharp from 'sharp';

import {
  createAccount,
  expect,
  readMoments,
  saveScreenshots,
  tapShutter,
  test,
  waitUntilSaved,
} from '../support';
import { NOTIFICATIONS_DENIED, pressButton } from './steps';

test('landscape photo', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });
  const scene = sharp('assets/art/scene-mountain-lake.svg');
  await phone.enqueuePhoto(await scene.resize(1600, 1200).jpeg().toBuffer());
  await tapShutter(phone);
  await waitUntilSaved(phone);
  await saveScreenshots(phone, 'today-landscape');

  const [{ localDate }] = await readMoments(backend, account);
  await phone.openUrl(getMomentLink(getMomentId(account.id, localDate)));
  await pressButton(phone, 'More');
  await pressButton(phone, 'Save photo');
  await expect(phone.page.getByText('Saved to your photos')).toBeVisible();
  await saveScreenshots(phone, 'moment-landscape');

  await pressButton(phone, 'Show the whole');
  await saveScreenshots(phone, 'moment-landscape-whole');
});
