import { AppRegistry, NativeEventEmitter, NativeModules, Platform } from 'react-native';

import type { BackgroundScheduler } from '@/platform/backgroundScheduler';

/** The name of the headless task on Android, and of the module's event on iOS. */
const TASK_NAME = 'BackgroundSync';

interface Run {
  runId: string;
  timeoutMs: number;
}

/** Implemented by BackgroundSyncModule.kt and BackgroundSyncModule.swift. */
interface BackgroundSyncModule {
  scheduleRun(): void;
  requestImmediateRun(): void;
  finishRun(runId: string, isComplete: boolean): void;
}

const nativeModule: BackgroundSyncModule = NativeModules.BackgroundSyncModule;

export const backgroundScheduler: BackgroundScheduler = {
  scheduleRun: () => nativeModule.scheduleRun(),
  requestImmediateRun: () => nativeModule.requestImmediateRun(),

  registerTask(task) {
    async function handleRun({ runId, timeoutMs }: Run): Promise<void> {
      const { isComplete } = await task(timeoutMs);
      nativeModule.finishRun(runId, isComplete);
    }

    if (Platform.OS === 'ios') {
      new NativeEventEmitter(NativeModules.BackgroundSyncModule).addListener(TASK_NAME, handleRun);
    } else {
      AppRegistry.registerHeadlessTask(TASK_NAME, () => handleRun);
    }
  },
};
