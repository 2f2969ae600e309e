import type { EmulatorPorts } from '../../emulators/ports';
import { type ListenResponse, readListenStream } from './listenStream';

/** Matches a document, or the report of a missing one, in a Firestore response. */
const DOCUMENT_PATTERN = /"(?:name|missing)":\s*"projects\/[^"]*?\/documents\/([^"]+)"/g;
const DATABASE_PREFIX_PATTERN = /^projects\/.*?\/documents\//;
const WRITE_PATTERN = /"(?:update":\{"name|delete)":"projects\//g;

/** What the app has exchanged with the servers. */
export interface Traffic {
  /** The path of each document that Firestore sent, once per read. */
  documentReads: string[];
  /** Queries and listeners. Firestore bills one read for each that matches nothing. */
  queryCount: number;
  documentWriteCount: number;
  /** The function name of each callable request. */
  callableCalls: string[];
  mediaDownloadByteCount: number;
  mediaUploadByteCount: number;
}

export interface TrafficMeter {
  /** Returns the traffic since the app started or since the previous call. */
  takeTraffic(): Traffic;
}

function createEmptyTraffic(): Traffic {
  return {
    documentReads: [],
    queryCount: 0,
    documentWriteCount: 0,
    callableCalls: [],
    mediaDownloadByteCount: 0,
    mediaUploadByteCount: 0,
  };
}

/** Counts at `fetch`, so the SDK's own requests are included. */
export function startTrafficMeter(ports: EmulatorPorts): TrafficMeter {
  const deliveredChangeKeys = new Set<string>();
  let traffic = createEmptyTraffic();

  function recordDocumentReads(text: string): void {
    for (const [, path = ''] of text.matchAll(DOCUMENT_PATTERN)) {
      traffic.documentReads.push(path);
    }
  }

  /** Ignores repeats, since only the emulator resends a listener's unchanged documents. */
  function recordListenResponse({ documentChange, targetChange }: ListenResponse): void {
    if (targetChange?.targetChangeType === 'ADD') {
      traffic.queryCount += 1;
    }
    if (documentChange) {
      const { name, updateTime } = documentChange.document;
      const changeKey = JSON.stringify([name, updateTime, documentChange.targetIds]);
      if (!deliveredChangeKeys.has(changeKey)) {
        deliveredChangeKeys.add(changeKey);
        traffic.documentReads.push(name.replace(DATABASE_PREFIX_PATTERN, ''));
      }
    }
  }

  async function recordExchange(request: Request, response: Response): Promise<void> {
    const { port, pathname } = new URL(request.url);
    if (Number(port) === ports.functions) {
      traffic.callableCalls.push(pathname.slice(pathname.lastIndexOf('/') + 1));
    } else if (Number(port) === ports.media) {
      const [upload, download] = await Promise.all([request.blob(), response.blob()]);
      traffic.mediaUploadByteCount += upload.size;
      traffic.mediaDownloadByteCount += download.size;
    } else if (Number(port) === ports.firestore && request.method === 'GET') {
      await readListenStream(response, recordListenResponse);
    } else if (pathname.endsWith(':commit')) {
      const body = await request.text();
      traffic.documentWriteCount += [...body.matchAll(WRITE_PATTERN)].length;
    } else if (pathname.endsWith(':batchGet')) {
      recordDocumentReads(await response.text());
    } else if (pathname.endsWith(':runQuery')) {
      traffic.queryCount += 1;
      recordDocumentReads(await response.text());
    }
  }

  const browserFetch = window.fetch.bind(window);

  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    const response = await browserFetch(request.clone());
    // An aborted stream rejects here as well as in the app, which handles it.
    recordExchange(request, response.clone()).catch(() => {});
    return response;
  };

  return {
    takeTraffic() {
      const completedTraffic = traffic;
      traffic = createEmptyTraffic();
      return completedTraffic;
    },
  };
}
