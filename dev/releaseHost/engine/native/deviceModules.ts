import { scheduleTask } from '../eventLoop';
import { parameters, result } from '../globals';
import { createAsyncMethod, createModule } from './createStub';

const POSITION = { coords: { latitude: 52.52, longitude: 13.405 } };

function getRandomBase64(byteCount: number): string {
  const bytes = Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256));
  return btoa(String.fromCharCode(...bytes));
}

/** A phone in Germany that has no widget. */
export const deviceModules = {
  AndroidWidget: createModule({ getWidgetInfo: createAsyncMethod([]) }),
  BackgroundSyncModule: createModule({
    finishRun(_runId: string, isComplete: boolean) {
      result.isBackgroundRunComplete = isComplete;
    },
  }),
  NotifeeApiModule: createModule({ getTriggerNotificationIds: createAsyncMethod([]) }),
  RNCNetInfo: createModule({
    getCurrentState: createAsyncMethod({ type: 'other', isConnected: parameters.isOnline }),
  }),
  RNFusedLocation: createModule({
    getCurrentPosition: (_options: unknown, onSuccess: (position: object) => void) =>
      scheduleTask(() => onSuccess(POSITION)),
  }),
  RNGetRandomValues: createModule({ getRandomBase64 }),
  RNLocalize: createModule({
    getCountry: () => 'DE',
    getTimeZone: () => parameters.server.timeZone,
    uses24HourClock: () => true,
  }),
  RNPermissions: createModule({
    check: createAsyncMethod(parameters.hasPermissions ? 'granted' : 'denied'),
    checkNotifications: createAsyncMethod({ status: 'granted' }),
  }),
};
