import { onRequest } from 'firebase-functions/https';

import { getAnonymousCaller } from '../core/callers';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { getAssociationFile } from './associationFiles';
import { loadInvitePage } from './loadInvitePage';
import { CONTENT_SECURITY_POLICY, renderInvitePage } from './renderInvitePage';

/** The URL contains the code, and the page a name, so neither may be stored or passed on. */
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Content-Type': 'text/html; charset=utf-8',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

export function createInvitePageFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  const handleRequest = onRequest(async (request, response) => {
    if (!['GET', 'HEAD'].includes(request.method)) {
      response.writeHead(405, { Allow: 'GET, HEAD' }).end();
      return;
    }
    const dependencies = getDependencies();
    const [path = ''] = request.url.split('?');
    const associationFile = getAssociationFile(path, dependencies.appListing);
    if (associationFile) {
      response.writeHead(200, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(associationFile));
      return;
    }
    const { network } = getAnonymousCaller({ rawRequest: request });
    const page = await loadInvitePage(dependencies, path, network);
    response.writeHead(page.statusCode, PAGE_HEADERS);
    response.end(renderInvitePage(page, dependencies.appListing));
  });

  // On cloudfunctions.net and in the emulator, the deployed name is the first segment of the path.
  // This name makes `/invite/{code}` the path on every host.
  return { invite: Object.assign(handleRequest, { kind: 'http' as const }) };
}
