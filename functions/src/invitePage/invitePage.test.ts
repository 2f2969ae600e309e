import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Invite } from '@fernday/domain';
import { formatInviteCode, invitePageStrings } from '@fernday/strings';

import { consumeRateLimit } from '../core/rateLimits';
import type { AppListing } from '../dependencies';
import { createUsers } from '../friends/testing/friendFactories';
import { setUpTestBackend } from '../testing/testBackend';
import artwork from './artwork.json';
import { createInvitePageFunctions } from './createInvitePageFunctions';
import { PAGE_VIEW_LIMIT } from './loadInvitePage';

const INVITER_ID = 'wilhelmina';
const CLIENT_ADDRESS = '203.0.113.1';
const APP_LISTING = {
  appStoreUrl: 'https://app-store.example.test/fernday',
  playStoreUrl: 'https://play-store.example.test/fernday',
  appleTeamId: 'ABCDE12345',
  androidCertificateFingerprints: ['AB:CD'],
};

const backend = setUpTestBackend();
let appListing: AppListing;
let invite: Invite;
const definitions = createInvitePageFunctions(() => ({ ...backend, appListing }));
const server = createServer(definitions.invite as unknown as RequestListener);

function fetchPath(path: string, { method = 'GET', clientAddress = CLIENT_ADDRESS } = {}) {
  const { port } = server.address() as AddressInfo;
  const headers = { 'x-forwarded-for': clientAddress };
  return fetch(`http://127.0.0.1:${port}${path}`, { method, headers });
}

const fetchPage = (options = {}) => fetchPath(`/invite/${invite.code}`, options);
const fetchHtml = async () => (await fetchPage()).text();
const setDisplayName = (displayName: string) =>
  backend.firestore.doc(`users/${INVITER_ID}`).update({ displayName });

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(async () => {
  appListing = APP_LISTING;
  await createUsers(backend, INVITER_ID, 'ben');
  await setDisplayName('Dr. A B');
  invite = await backend.invokeCallable('getOrCreateInvite', INVITER_ID, {});
});

describe('an open invite', () => {
  it('shows the display name, what Fernday is, and the code', async () => {
    const html = await fetchHtml();

    expect(html).toContain('<bdi>Dr. A B</bdi> invited you');
    expect(html).toContain(invitePageStrings.description);
    expect(html).toContain(formatInviteCode(invite.code));
  });

  it('has the same content for any inviter with that display name', async () => {
    const expectedHtml = await fetchHtml();
    await backend.firestore
      .doc('users/ben')
      .update({ displayName: 'Dr. A B', avatarValue: 'frog' });

    await backend.firestore.doc(`invites/${invite.code}`).update({ inviterId: 'ben' });

    expect(await fetchHtml()).toBe(expectedHtml);
  });

  it('refers to no URL but those of the app and the stores', async () => {
    const matches = (await fetchHtml()).matchAll(/(?:href|src)="(?!data:)([^"]+)"/g);

    expect([...matches].map(([, url]) => url)).toEqual([
      `fernday://invite/${invite.code}`,
      APP_LISTING.appStoreUrl,
      APP_LISTING.playStoreUrl,
    ]);
  });

  it('says how to get the app when no store link is configured', async () => {
    appListing = {};

    expect(await fetchHtml()).toContain(invitePageStrings.noStoreLinks);
  });

  it('escapes every occurrence of the name', async () => {
    await setDisplayName('"Tom" <3 & <i>Jo');

    const html = await fetchHtml();

    expect(html).toContain('&quot;Tom&quot; &lt;3 &amp; &lt;i&gt;Jo');
    expect(html).not.toMatch(/"Tom"|<3|<i>/);
  });

  it.each(['/CODE', '/invite/CODE/', '/invite/CODE.', '/invite/CODE?source=chat'])(
    'is served at %s',
    async path => {
      const response = await fetchPath(path.replace('CODE', invite.code.toLowerCase()));

      expect(response.status).toBe(200);
    },
  );
});

it.each([
  ['its expiry', () => backend.clock.setTime(invite.expiresAt)],
  ['a revocation', () => backend.invokeCallable('revokeInvites', INVITER_ID, {})],
  ['a block', () => backend.invokeCallable('blockUser', INVITER_ID, { userId: 'ben' })],
  ['the deletion of the inviter', () => backend.firestore.doc(`users/${INVITER_ID}`).delete()],
])('serves the expired page after %s', async (_cause, endInvite) => {
  await endInvite();

  const response = await fetchPage();

  const html = await response.text();
  expect(response.status).toBe(404);
  expect(html).toContain(invitePageStrings.expired.title);
  expect(html).not.toContain('Dr. A B');
});

it.each([
  ['an open', () => fetchPage()],
  ['an expired', () => fetchPath('/invite/ABC')],
])('forbids storing, indexing, referrers and requests for %s page', async (_state, sendRequest) => {
  const { headers } = await sendRequest();

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
});

describe('above the rate limit', () => {
  beforeEach(() =>
    consumeRateLimit(
      backend,
      PAGE_VIEW_LIMIT,
      { address: CLIENT_ADDRESS },
      PAGE_VIEW_LIMIT.maxCount,
    ),
  );

  it('responds with 429 and without the name', async () => {
    const response = await fetchPage();

    expect(response.status).toBe(429);
    expect(await response.text()).not.toContain('Dr. A B');
  });

  it('serves another network', async () => {
    expect((await fetchPage({ clientAddress: '203.0.113.2' })).status).toBe(200);
  });
});

it('responds with 503 when the invite cannot be read', async () => {
  await backend.firestore.doc(`invites/${invite.code}`).update({ inviterId: null });

  expect((await fetchPage()).status).toBe(503);
});

it('refuses a POST', async () => {
  expect((await fetchPage({ method: 'POST' })).status).toBe(405);
});

describe('the association files', () => {
  const APPLE_PATH = '/.well-known/apple-app-site-association';
  const ANDROID_PATH = '/.well-known/assetlinks.json';

  it('give the invite path to the iOS app', async () => {
    expect(await (await fetchPath(APPLE_PATH)).json()).toEqual({
      applinks: {
        details: [{ appIDs: ['ABCDE12345.app.fernday'], components: [{ '/': '/invite/*' }] }],
      },
    });
  });

  it('name the Android app and its certificates', async () => {
    expect(await (await fetchPath(ANDROID_PATH)).json()).toMatchObject([
      { target: { package_name: 'app.fernday', sha256_cert_fingerprints: ['AB:CD'] } },
    ]);
  });

  it.each([APPLE_PATH, ANDROID_PATH])('exclude %s until its signer is configured', async path => {
    appListing = {};

    expect((await fetchPath(path)).status).toBe(404);
  });
});

it.each(Object.entries(artwork))('embeds the current %s.svg (npm run build:art)', (name, svg) => {
  expect(svg).toBe(readFileSync(`assets/art/${name}.svg`, 'utf8'));
});
