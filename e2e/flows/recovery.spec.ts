import { createAccount, createMoment, expect, openTab, test } from '../support';

const OUTAGE_DURATION_MS = 3_000;

test('the restore resumes when the network is cut just after a page is requested', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { daysAgo: 1 });
  const phone = await openPhone();
  const { page } = phone;
  const isPageQuery = (body: string | null) => body?.includes('localDate') ?? false;
  await page.route(
    /:runQuery/,
    route => isPageQuery(route.request().postData()) || route.fallback(),
  );
  const pageRequest = page.waitForRequest(request => isPageQuery(request.postData()));
  await phone.signIn(account);
  await pageRequest;

  await phone.setAirplaneMode(true);
  await page.waitForTimeout(OUTAGE_DURATION_MS);
  await page.unroute(/:runQuery/);
  await phone.setAirplaneMode(false);

  await openTab(phone, 'Calendar');
  await expect(page.getByText('1 moment kept')).toBeVisible();
});
