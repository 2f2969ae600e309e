import { getMomentLink } from '@fernday/domain';

import { createAccount, expect, saveScreenshots, test } from '../support';
import { createFriend, shareMoment } from './friendFactories';
import { NOTIFICATIONS_DENIED, pressButton } from './steps';

test('tags after a tagged person blocks the user', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const jonas = await createFriend(backend, account, 'Jonas', 'fox');
  const noor = await createFriend(backend, jonas, 'Noor', 'ghost');
  const theo = await createFriend(backend, jonas, 'Theo', 'slime');
  const moment = await shareMoment(backend, jonas, 1, { taggedUserIds: [noor.id, theo.id] });
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });
  await phone.restart(getMomentLink(moment.id));
  await phone.page.getByRole('button', { name: '2 people tagged' }).waitFor();

  await backend.firestore.doc(`users/${noor.id}`).update({ blockedUserIds: [account.id] });
  await pressButton(phone, '2 people tagged');

  await expect(phone.page.getByText('Noor')).toHaveCount(0);
  await saveScreenshots(phone, 'tags-after-block');
});
