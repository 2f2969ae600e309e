import { INVITE_PATH_PREFIX } from '@fernday/domain';

import type { AppListing } from '../dependencies';

/** The bundle identifier on iOS and the application id on Android. */
const APP_ID = 'app.fernday';

/**
 * Returns the file with which iOS or Android verifies that the app may open this host's links. Returns
 * null for any other `path`, and for a platform whose signer is not configured.
 */
export function getAssociationFile(
  path: string,
  { appleTeamId, androidCertificateFingerprints }: AppListing,
): object | null {
  if (path === '/.well-known/apple-app-site-association' && appleTeamId) {
    const components = [{ '/': `${INVITE_PATH_PREFIX}*` }];
    return { applinks: { details: [{ appIDs: [`${appleTeamId}.${APP_ID}`], components }] } };
  }
  if (path === '/.well-known/assetlinks.json' && androidCertificateFingerprints) {
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: androidCertificateFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
  return null;
}
