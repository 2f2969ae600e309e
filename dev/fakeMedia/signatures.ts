import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

const SIGNING_KEY = 'fake-media-store';
const SIGNED_UPLOAD_HEADER_NAMES = ['content-length', 'content-type', 'if-none-match'];

export interface SignedRequest {
  method: string;
  key: string;
  expiresAt: number;
  /** By lower-case name. Only a PUT request signs headers. */
  headers?: IncomingHttpHeaders;
}

export function computeSignature({ method, key, expiresAt, headers }: SignedRequest): string {
  const headerValues =
    method === 'PUT' ? SIGNED_UPLOAD_HEADER_NAMES.map(name => headers?.[name]) : [];
  return createHmac('sha256', SIGNING_KEY)
    .update(JSON.stringify([method, key, expiresAt, headerValues]))
    .digest('hex');
}

export function createSignedUrl(baseUrl: string, request: SignedRequest): string {
  const path = request.key.split('/').map(encodeURIComponent).join('/');
  return `${baseUrl}/${path}?expiresAt=${request.expiresAt}&signature=${computeSignature(request)}`;
}
