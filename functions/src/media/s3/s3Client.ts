import { SECOND_MS } from '@fernday/domain';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import type { ZodType } from 'zod';

/** The number of retries after a response with status 429 or 5xx. */
const RETRY_COUNT = 3;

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
  /** Rejects unless the status is 2xx. */
  send(request: S3Request): Promise<Response>;
  /** Like `send`, but resolves with null for status 404. */
  sendIfExists(request: S3Request): Promise<Response | null>;
  /** Returns a URL that is valid only with the method and headers of `request`. */
  signUrl(request: S3Request, ttlMs: number): Promise<string>;
}

export async function parseXmlBody<Body>(schema: ZodType<Body>, response: Response): Promise<Body> {
  const parser = new XMLParser({ parseTagValue: false, isArray: name => name === 'Contents' });
  return schema.parse(parser.parse(await response.text()));
}

async function requireSuccess({ method, key }: S3Request, response: Response): Promise<Response> {
  if (!response.ok) {
    throw new Error(`${method} "${key}" failed with ${response.status}: ${await response.text()}`);
  }
  return response;
}

export function createS3Client({ endpoint, bucket, ...credentials }: S3Config): S3Client {
  const awsClient = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });

  function getUrl({ key, query }: S3Request): string {
    const url = new URL([bucket, ...key.split('/')].map(encodeURIComponent).join('/'), endpoint);
    url.search = new URLSearchParams(query).toString();
    return url.href;
  }

  function fetchResponse(request: S3Request): Promise<Response> {
    const { method, headers, body } = request;
    return awsClient.fetch(getUrl(request), { method, headers, body } as RequestInit);
  }

  return {
    send: async request => requireSuccess(request, await fetchResponse(request)),

    async sendIfExists(request) {
      const response = await fetchResponse(request);
      if (response.status === 404) {
        await response.body?.cancel();
        return null;
      }
      return requireSuccess(request, response);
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
