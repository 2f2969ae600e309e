import {
  clearTimer,
  getElapsedMs,
  resolveInTask,
  scheduleUncountedTask,
  startTimer,
} from '../eventLoop';
import { measurementMethods, WINDOW_FRAME } from '../fabric';
import { handleRequest } from '../firebase/handleRequest';
import { emitDeviceEvent, engine, parameters, recordError } from '../globals';
import { createModule, createStub, doNothing, exportConstants } from './createStub';

export const NETWORK_LATENCY_MS = 50;

const SCREEN = { width: WINDOW_FRAME.width, height: WINDOW_FRAME.height, scale: 3, fontScale: 1 };

const blobTexts = new Map<string, string>();

function deliverResponse(requestId: number, url: string, responseType: string, text: string): void {
  const blob = { blobId: `blob-${requestId}`, offset: 0, size: text.length };
  if (responseType === 'blob') {
    blobTexts.set(blob.blobId, text);
  }
  emitDeviceEvent('didReceiveNetworkResponse', [requestId, 200, {}, url]);
  emitDeviceEvent('didReceiveNetworkData', [requestId, responseType === 'blob' ? blob : text]);
  emitDeviceEvent('didCompleteNetworkResponse', [requestId, null]);
}

interface NativeRequest {
  method: string;
  url: string;
  data?: { string?: string };
  responseType: string;
}

function sendRequest(requestId: number, { method, url, data, responseType }: NativeRequest): void {
  if (!parameters.isOnline) {
    startTimer(
      () => emitDeviceEvent('didCompleteNetworkResponse', [requestId, 'The device is offline']),
      NETWORK_LATENCY_MS,
    );
    return;
  }
  scheduleUncountedTask(() =>
    handleRequest({ method, url, body: data?.string ?? '' }, text =>
      startTimer(() => deliverResponse(requestId, url, responseType, text), NETWORK_LATENCY_MS),
    ),
  );
}

function sendAndroidRequest(
  method: string,
  url: string,
  requestId: number,
  _headers: unknown,
  data: NativeRequest['data'],
  responseType: string,
): void {
  sendRequest(requestId, { method, url, data, responseType });
}

let lastIosRequestId = 0;

function sendIosRequest(request: NativeRequest, reportId: (requestId: number) => void): void {
  lastIosRequestId += 1;
  reportId(lastIosRequestId);
  sendRequest(lastIosRequestId, request);
}

/** Each query, such as for a screen reader or reduced motion, takes a callback first. */
const accessibilityModule = createStub({}, (callback: unknown) => {
  if (typeof callback === 'function') {
    callback(false);
  }
});

const isBackgroundLaunch = parameters.steps[0]?.action.kind === 'launchInBackground';

/** The modules of React Native itself. */
export const coreModules = {
  AccessibilityInfo: accessibilityModule,
  AccessibilityManager: accessibilityModule,
  Appearance: createModule({ getColorScheme: () => 'light' }),
  AppState: createModule(
    exportConstants({ initialAppState: isBackgroundLaunch ? 'background' : 'active' }),
  ),
  BlobModule: createModule(exportConstants({ BLOB_URI_SCHEME: 'blob' })),
  DeviceInfo: createModule(exportConstants({ Dimensions: { window: SCREEN, screen: SCREEN } })),
  ExceptionsManager: createModule({
    reportException: (report: { message: string; extraData?: { rawStack?: string } }) =>
      recordError(report.extraData?.rawStack ?? report.message),
  }),
  FileReaderModule: createModule({
    readAsText: ({ blobId }: { blobId: string }) => resolveInTask(blobTexts.get(blobId)),
  }),
  NativeDOMCxx: createStub({ ...measurementMethods, linkRootNode: () => ({}) }, doNothing),
  NativeIdleCallbacksCxx: createModule({
    requestIdleCallback: (callback: () => void) => startTimer(callback, 1),
    cancelIdleCallback: clearTimer,
  }),
  NativeMicrotasksCxx: createModule({ queueMicrotask: engine.HermesInternal.enqueueJob }),
  NativePerformanceCxx: createStub({ now: getElapsedMs }, () => []),
  NativeReactNativeFeatureFlagsCxx: createStub({}, doNothing),
  Networking: createModule({
    sendRequest: parameters.platform === 'ios' ? sendIosRequest : sendAndroidRequest,
  }),
  PlatformConstants: createModule(
    exportConstants({
      Version: 35,
      osVersion: '26.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
  ),
  SourceCode: createModule(exportConstants({ scriptURL: 'file:///app/index.bundle' })),
};
