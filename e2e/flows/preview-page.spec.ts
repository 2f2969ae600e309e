import { getPreviewUrl } from '../../dev/preview/previewConfig';
import { createAccount, expect, test } from '../support';

test('the desktop preview shows the e-mailed code beside the phone', async ({
  backend,
  consoleProblems,
  context,
  page,
}) => {
  consoleProblems.watchContext(context);
  const { email } = await createAccount(backend);
  await page.goto(getPreviewUrl(backend.portOffset));
  const phone = page.getByTitle('Phone').contentFrame();

  await phone.getByRole('textbox', { name: 'Email address' }).fill(email);
  await phone.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText(`sent to ${email}`)).toBeVisible();
  await phone
    .getByLabel('Sign-in code')
    .fill(await page.getByLabel('Last emailed code').innerText());

  await expect(phone.getByRole('button', { name: 'Shutter' })).toBeVisible();
});
