// The entry of the host script, which runs inside the engine just before the release bundle.
import type { Action, Step } from '../runTypes';
import { initializeAllModules, interceptModuleSystem, runEntryModules } from './bundleModules';
import {
  installVirtualClock,
  scheduleTask,
  scheduleUncountedTask,
  setStepName,
  startEventLoop,
  startTimer,
} from './eventLoop';
import { dispatchUserEvent, nativeFabricUIManager } from './fabric';
import { setDocument } from './firebase/documents';
import { defineGlobals, emitDeviceEvent, engine, parameters, recordError, result } from './globals';
import { setArchive } from './native/archiveModules';
import { installNativeModules } from './native/installNativeModules';
import { nativeRuntimeScheduler } from './reactScheduler';
import { assertTextIsVisible, findControl } from './viewQueries';

/** In virtual time. It exceeds the 2 s after which Hermes reports an unhandled rejection. */
const STEP_DURATION_MS = 3_000;
const WARNING_LOG_LEVEL = 2;
const BACKGROUND_TASK_NAME = 'BackgroundSync';

function mountApp(): void {
  engine.RN$AppRegistry.runApplication('Fernday', { rootTag: 1, initialProps: {}, fabric: true });
}

function startBackgroundRun(): void {
  const payload = { runId: 'run-1', timeoutMs: STEP_DURATION_MS };
  if (parameters.platform === 'ios') {
    emitDeviceEvent(BACKGROUND_TASK_NAME, payload);
  } else {
    engine.RN$AppRegistry.startHeadlessTask(1, BACKGROUND_TASK_NAME, payload);
  }
}

/** Returns the tasks that perform `action`. Finding a control is not part of them. */
function listActionTasks(action: Action): (() => void)[] {
  switch (action.kind) {
    case 'launch':
      return [runEntryModules, mountApp];
    case 'launchInBackground':
      return [runEntryModules, startBackgroundRun];
    case 'initializeModules':
      return [initializeAllModules];
    case 'setDocument':
      return [() => setDocument(action.collectionId, action.documentId, action.fields)];
    case 'setArchive':
      return [() => setArchive(action.texts)];
    case 'openLink':
      return [() => emitDeviceEvent('url', { url: action.url })];
    case 'press': {
      const control = findControl(action.role, action.label);
      // On iOS, the touch of a marker belongs to the native map, and its view has no click handler.
      const eventName = control.props.onAccessibilityTap ? 'topAccessibilityTap' : 'topClick';
      return [() => dispatchUserEvent(control, eventName)];
    }
    case 'enterText': {
      const field = findControl('textbox', action.label);
      return [() => dispatchUserEvent(field, 'topChange', { text: action.text, eventCount: 0 })];
    }
  }
}

const waitForUncountedTask = (): Promise<void> => new Promise(scheduleUncountedTask);

async function runStep({ action, durationMs, expectedText, name }: Step): Promise<void> {
  listActionTasks(action).forEach(scheduleTask);
  setStepName(name ?? null);
  await new Promise<void>(resolve => startTimer(resolve, durationMs ?? STEP_DURATION_MS));
  await waitForUncountedTask();
  if (expectedText !== undefined) {
    assertTextIsVisible(expectedText);
  }
}

async function runSteps(): Promise<void> {
  let isFinished = false;
  startEventLoop(() => isFinished);
  try {
    // The bundle defines its modules before the first task.
    await waitForUncountedTask();
    for (const step of parameters.steps) {
      await runStep(step);
    }
  } catch (error) {
    recordError(error);
  }
  isFinished = true;
  engine.print(JSON.stringify(result));
}

engine.HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled: (_id, error) => recordError(error),
});
defineGlobals({
  nativeFabricUIManager,
  nativeRuntimeScheduler,
  nativeLoggingHook(message: string, level: number) {
    if (level >= WARNING_LOG_LEVEL) {
      recordError(message);
    }
  },
});
installVirtualClock();
installNativeModules();
interceptModuleSystem();
void runSteps();
