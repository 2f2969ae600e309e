import { getInvitePageUrl } from '@fernday/domain';

import { decodeQrCode } from '@/testing/decodeQrCode';

import { createQrCodePath } from './qrCode';

it.each(['https://example.com', `https://us-central1-${'a'.repeat(30)}.cloudfunctions.net`])(
  'decodes to the invite link on %s',
  async origin => {
    const url = getInvitePageUrl(origin, '7K2MQ9XW4D');

    const { moduleCount, pathData } = createQrCodePath(url);

    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 ${moduleCount} ${moduleCount}"><path d="${pathData}"/></svg>`;
    expect(await decodeQrCode(Buffer.from(svg))).toBe(url);
  },
);
