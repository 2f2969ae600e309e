import { defineGlobals } from '../globals';
import { animationModules } from './animationModules';
import { coreModules } from './coreModules';
import { createModule, doNothing } from './createStub';
import { deviceModules } from './deviceModules';
import { mediaModules } from './mediaModules';
import { storageModules } from './storageModules';

/** Every native module and view exists. List a module only when the app needs a result from it. */
export function installNativeModules(): void {
  const modules: Record<string, object> = {
    ...animationModules,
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
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({
      Commands: {},
      NativeProps: {},
      bubblingEventTypes: {},
      directEventTypes: {},
    }),
  });
}
