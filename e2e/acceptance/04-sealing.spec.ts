import { addLocalDays, getInstant, getMomentId } from '@fernday/domain';
import { deleteDoc, doc, getDoc } from 'firebase/firestore/lite';

import {
  createAccount,
  dismissSheet,
  expect,
  getToday,
  getTodayMoment,
  sealToday,
  tapShutter,
  test,
  waitUntilSaved,
} from '../support';
import { createFirestoreClient } from '../support/firestoreClient';

test('a draft from 23:58 cannot be edited or deleted after midnight', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const today = getToday(account);
  const phone = await openPhone({ account });
  const { page } = phone;
  const noteButton = page.getByRole('button', { name: 'Add a note' });
  const moodButton = page.getByRole('radio', { name: 'Happy' });
  const deleteButton = page.getByRole('button', { name: 'Delete moment' });

  await test.step('at 23:58 the draft can be edited and deleted', async () => {
    await phone.setTime(getInstant(today, '23:58', account.timeZone));
    await tapShutter(phone);
    await waitUntilSaved(phone);
    await getTodayMoment(phone).click();
    await expect(getTodayMoment(phone)).toBeHidden();
    await expect(noteButton).toBeVisible();
    await expect(moodButton).toBeVisible();
    await page.getByRole('button', { name: 'More' }).click();
    await expect(deleteButton).toBeVisible();
  });

  await test.step('after midnight the app offers neither', async () => {
    await phone.setTime(getInstant(addLocalDays(today, 1), '00:01', account.timeZone));
    await expect(deleteButton).toBeHidden();
    await dismissSheet(phone);
    await expect(page.getByText('Sealed', { exact: true })).toBeVisible();
    await expect(noteButton).toBeHidden();
    await expect(moodButton).toBeHidden();
  });

  await test.step('the server refuses the owner’s delete', async () => {
    await sealToday(backend, account);
    const momentRef = doc(
      createFirestoreClient(account),
      'moments',
      getMomentId(account.id, today),
    );
    await expect(deleteDoc(momentRef)).rejects.toMatchObject({ code: 'permission-denied' });
    expect((await getDoc(momentRef)).get('state')).toBe('sealed');
  });
});
