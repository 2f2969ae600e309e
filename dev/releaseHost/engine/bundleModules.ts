import { parameters } from './globals';

/** Metro passes `module` as the fifth argument. */
type ModuleFactory = (
  ...values: [unknown, unknown, unknown, unknown, { exports: unknown }]
) => void;
type DefineModule = (factory: ModuleFactory, moduleId: number, dependencyIds: number[]) => void;

const moduleIds: number[] = [];
const entryModuleIds: number[] = [];
let defineModule: DefineModule;
let requireModule: (moduleId: number) => unknown;

const exportPlaceholderConfig: ModuleFactory = (...[, , , , configModule]) => {
  configModule.exports = parameters.appConfig;
};

const recordModule: DefineModule = (factory, moduleId, dependencyIds) => {
  const isConfig = parameters.modulePaths[moduleIds.length] === 'fernday.config.json';
  moduleIds.push(moduleId);
  defineModule(isConfig ? exportPlaceholderConfig : factory, moduleId, dependencyIds);
};

/**
 * Wraps the `__d` (define) and `__r` (require) that the bundle is about to assign. The `__r` calls
 * at the end of the bundle are postponed until `runEntryModules`.
 */
export function interceptModuleSystem(): void {
  Object.defineProperties(globalThis, {
    __d: { get: () => recordModule, set: value => (defineModule = value) },
    __r: {
      get: () => (moduleId: number) => entryModuleIds.push(moduleId),
      set: value => (requireModule = value),
    },
  });
}

export function runEntryModules(): void {
  entryModuleIds.forEach(moduleId => requireModule(moduleId));
}

/** Metro reports a module that throws to the ExceptionsManager, and continues. */
export function initializeAllModules(): void {
  if (moduleIds.length !== parameters.modulePaths.length) {
    throw new Error(`Expected ${parameters.modulePaths.length} modules, found ${moduleIds.length}`);
  }
  moduleIds.forEach(moduleId => requireModule(moduleId));
}
