import { SECOND_MS } from '@fernday/domain';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import type { ZodType } from 'zod';

import { DEFAULT_RETRY_POLICY, type HttpResponse, sendWithRetries } from './sendWithRetries';

export interface S3Config {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface S3Request {
  method: 'DELETE' | 'GET' | 'HEAD' | 'POST' | 'PUT';
  /** Empty for a request on the bucket itself. */
  key: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

export interface S3Client {
  /** Retries transient failures. Rejects unless the final status is 2xx. */
  send(request: S3Request): Promise<HttpResponse>;
  /** Like `send`, but resolves with null for status 404. */
  sendIfExists(request: S3Request): Promise<HttpResponse | null>;
  /** Returns a URL that is valid only with the method and headers of `request`. */
  signUrl(request: S3Request, ttlMs: number): Promise<string>;
}

export function parseXmlBody<Body>(schema: ZodType<Body>, response: HttpResponse): Body {
  const parser = new XMLParser({ parseTagValue: false, isArray: name => name === 'Contents' });
  return schema.parse(parser.parse(response.body));
}

function requireSuccess({ method, key }: S3Request, response: HttpResponse): HttpResponse {
  if (response.status >= 300) {
    throw new Error(`${method} "${key}" failed with ${response.status}: ${response.body}`);
  }
  return response;
}

export function createS3Client(
  { endpoint, bucket, ...credentials }: S3Config,
  retryPolicy = DEFAULT_RETRY_POLICY,
): S3Client {
  const awsClient = new AwsClient({ ...credentials, service: 's3' });

  function getUrl({ key, query }: S3Request): string {
    const url = new URL([bucket, ...key.split('/')].map(encodeURIComponent).join('/'), endpoint);
    url.search = new URLSearchParams(query).toString();
    return url.href;
  }

  async function fetchResponse(request: S3Request): Promise<HttpResponse> {
    const { method, body } = request;
    // The signature does not cover `body`, and is valid for 15 minutes, so retries can reuse it.
    const { url, headers } = await awsClient.sign(getUrl(request), {
      method,
      headers: request.headers,
    });
    return sendWithRetries({ url, method, headers, body }, retryPolicy);
  }

  return {
    send: async request => requireSuccess(request, await fetchResponse(request)),

    async sendIfExists(request) {
      const response = await fetchResponse(request);
      return response.status === 404 ? null : requireSuccess(request, response);
    },

    async signUrl(request, ttlMs) {
      const query = { 'X-Amz-Expires': String(Math.floor(ttlMs / SECOND_MS)) };
      const { url } = await awsClient.sign(getUrl({ ...request, query }), {
        method: request.method,
        headers: request.headers,
        aws: { signQuery: true, allHeaders: true },
      });
      return url;
    },
  };
}
