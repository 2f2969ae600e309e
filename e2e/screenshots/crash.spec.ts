import { createAccount, createMoment, saveScreenshots, test } from '../support';
import { SIZE_VARIANTS } from './steps';

test('a screen that fails to render', async ({ backend, consoleProblems, openPhone }) => {
  consoleProblems.allowMessage(/The locale is unavailable/);
  const account = await createAccount(backend);
  await createMoment(backend, account);
  const phone = await openPhone({ account });
  // One task does both, because any render of Today in between would already fail.
  await phone.page.getByRole('tab', { name: 'Calendar' }).evaluate((tab: HTMLElement) => {
    window.phone.services.locale.getFirstWeekday = () => {
      throw new Error('The locale is unavailable');
    };
    tab.click();
  });
  await phone.page.getByRole('button', { name: 'Back to Today' }).waitFor();
  await saveScreenshots(phone, 'crash', SIZE_VARIANTS);
});
