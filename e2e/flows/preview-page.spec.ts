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
  // The page asks for the last code sent to anyone, which may belong to a concurrent test.
  await page.route('**/runDevAction', route =>
    route.continue({ postData: { data: { ...route.request().postDataJSON().data, email } } }),
  );
  await page.goto(getPreviewUrl(backend.portOffset));
  const phoneFrame = page.getByTitle('Phone').contentFrame();

  await phoneFrame.getByRole('textbox', { name: 'Email address' }).fill(email);
  await phoneFrame.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText(`sent to ${email}`)).toBeVisible();
  await phoneFrame
    .getByLabel('Sign-in code')
    .fill(await page.getByLabel('Last emailed code').innerText());

  await expect(phoneFrame.getByRole('button', { name: 'Shutter' })).toBeVisible();
});
