import { createHash } from 'node:crypto';

import { getInviteLink } from '@fernday/domain';
import { commonStrings, formatInviteCode, invitePageStrings as strings } from '@fernday/strings';
import { escape as escapeHtml } from 'es-toolkit/string';

import type { AppListing } from '../dependencies';
import artwork from './artwork.json';
import type { InvitePage } from './loadInvitePage';
import { STYLESHEET } from './stylesheet';

/** Allows the inline stylesheet and the embedded images, and no script or request. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`,
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

function getImageUrl(name: keyof typeof artwork): string {
  return `data:image/svg+xml;base64,${Buffer.from(artwork[name]).toString('base64')}`;
}

function renderStoreLink(label: string, url: string | undefined): string {
  return url ? `<a class="button tinted" href="${escapeHtml(url)}">${label}</a>` : '';
}

function renderStoreLinks({ appStoreUrl, playStoreUrl }: AppListing): string {
  const links =
    renderStoreLink(strings.appStore, appStoreUrl) +
    renderStoreLink(strings.playStore, playStoreUrl);
  return links ? `<div class="stores">${links}</div>` : `<p>${strings.noStoreLinks}</p>`;
}

function renderOpenLink(code: string): string {
  return `<a class="button" href="${getInviteLink(code)}">${strings.openApp}</a>`;
}

function renderCode(code: string): string {
  return `<hr><p>${strings.codeHint}</p><code>${formatInviteCode(code)}</code>`;
}

/** `heading` isolates the name, so that a right-to-left name does not reorder the sentence. */
function renderTitles(page: InvitePage): { title: string; heading: string } {
  if (page.state !== 'open') {
    const { title } = strings[page.state];
    return { title, heading: title };
  }
  const name = escapeHtml(page.inviterName);
  const { formatTitle } = strings.open;
  return { title: formatTitle(name), heading: formatTitle(`<bdi>${name}</bdi>`) };
}

export function renderInvitePage(page: InvitePage, appListing: AppListing): string {
  const { title, heading } = renderTitles(page);
  const { body } = strings[page.state];
  const hasCode = page.state !== 'expired';
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta property="og:title" content="${title}">
  <meta property="og:description" content="${body}">
  <title>${title}</title>
  <link rel="icon" href="${getImageUrl('app-icon')}">
  <style>${STYLESHEET}</style>
</head>
<body class="${page.state}">
  <header><img src="${getImageUrl('app-icon')}" alt="">${commonStrings.appName}</header>
  <main>
    <section class="invite">
      <div class="scenes">
        <img src="${getImageUrl('scene-coffee')}" alt="">
        <img src="${getImageUrl('scene-mountain-lake')}" alt="">
        <img src="${getImageUrl('scene-window-cat')}" alt="">
      </div>
      <h1>${heading}</h1>
      <p>${body}</p>
      ${hasCode ? renderOpenLink(page.code) : ''}
    </section>
    <section class="install">
      <h2>${strings.installTitle}</h2>
      <p>${strings.description}</p>
      ${renderStoreLinks(appListing)}
      ${hasCode ? renderCode(page.code) : ''}
    </section>
  </main>
</body>
</html>
`;
}
