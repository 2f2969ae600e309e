const { memoize } = require('es-toolkit/function');
const { default: Runtime } = require('jest-runtime');

const PROJECT_MODULE_PATTERN = /^(\.|\/|@fernday\/)/;

const libraryRuntimesByEnvironment = new WeakMap();

/** Jest requests a test or setup file by its path, as `from`, without a `moduleName`. */
function isLibrary(from, moduleName = from) {
  return moduleName.includes('/node_modules/') || !PROJECT_MODULE_PATTERN.test(moduleName);
}

/** Resolves each request once, since every read of an export of react-native calls `require`. */
class LibraryRuntime extends Runtime {
  #getRequire = memoize(from => memoize(moduleName => super.requireModuleOrMock(from, moduleName)));

  requireModuleOrMock(from, moduleName) {
    return this.#getRequire(from)(moduleName);
  }
}

/**
 * Loads the project's modules for each test file, as Jest does, but node_modules once per worker.
 * Loading and optimizing React Native or the Firebase SDKs takes longer than most files' tests.
 */
module.exports = class SharedLibraryRuntime extends Runtime {
  #libraryRuntime;

  constructor(config, environment, ...otherArguments) {
    super(config, environment, ...otherArguments);
    if (!libraryRuntimesByEnvironment.has(environment)) {
      const libraryRuntime = new LibraryRuntime(config, environment, ...otherArguments);
      libraryRuntimesByEnvironment.set(environment, libraryRuntime);
    }
    this.#libraryRuntime = libraryRuntimesByEnvironment.get(environment);
  }

  requireModule(from, moduleName, options, isRequireActual) {
    return !options?.isInternalModule && isLibrary(from, moduleName)
      ? this.#libraryRuntime.requireModuleOrMock(from, moduleName ?? from)
      : super.requireModule(from, moduleName, options, isRequireActual);
  }
};
