import { defineGlobals } from '../globals';
import { animationModules } from './animationModules';
import { archiveModules } from './archiveModules';
import { coreModules } from './coreModules';
import { createModule, doNothing } from './createStub';
import { deviceModules } from './deviceModules';
import { mediaModules } from './mediaModules';
import { storageModules } from './storageModules';

function createViewConfig(): object {
  return { Commands: {}, NativeProps: {}, bubblingEventTypes: {}, directEventTypes: {} };
}

/** Every native module and view exists. List a module only when the app needs a result from it. */
export function installNativeModules(): void {
  const modules: Record<string, object> = {
    ...animationModules,
    ...archiveModules,
    ...coreModules,
    ...deviceModules,
    ...mediaModules,
    ...storageModules,
  };
  defineGlobals({
    nativeModuleProxy: new Proxy(modules, {
      get: (target, name: string) => (target[name] ??= createModule()),
    }),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$Bridgeless: true,
    RN$registerCallableModule: doNothing,
    // iOS lists its legacy view managers here, and Android returns each on request.
    RN$LegacyInterop_UIManager_getConstants: () => ({ AIRMapUrlTile: createViewConfig() }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: createViewConfig,
  });
}
