const { constants, createContext } = require('node:vm');

const { ModernFakeTimers } = require('@jest/fake-timers');
const { ModuleMocker } = require('jest-mock');
const { installCommonGlobals } = require('jest-util');

const FAILURE_EVENT_NAMES = ['error', 'hook_failure', 'test_fn_failure'];

const environmentsByKey = new Map();

/**
 * Creates a V8 context with Node's globals. Without `DONT_CONTEXTIFY`, as in jest-environment-node,
 * every read of a global such as `Object` calls an interceptor in C++.
 */
function createGlobal(projectConfig) {
  const global = createContext(constants.DONT_CONTEXTIFY);
  const nodeGlobalNames = Object.getOwnPropertyNames(globalThis).filter(name => !(name in global));
  // Node's APIs return its own binary types, which must pass `instanceof` in the tests.
  for (const name of [...nodeGlobalNames, 'ArrayBuffer', 'Uint8Array']) {
    global[name] = globalThis[name];
  }
  global.global = global;
  return installCommonGlobals(global, projectConfig.globals);
}

function createEnvironment(projectConfig, onFailure) {
  const { customExportConditions = ['node', 'node-addons'], hasPermanentFakeTimers = false } =
    projectConfig.testEnvironmentOptions;
  const global = createGlobal(projectConfig);
  const moduleMocker = new ModuleMocker(global);
  const fakeTimers = new ModernFakeTimers({ config: projectConfig, global });
  let fakeTimeoutFunctions;

  /** Jest's `enableGlobally` would install new timers for each file, but React keeps the first ones. */
  function resumeFakeTimers() {
    if (fakeTimeoutFunctions) {
      Object.assign(global, fakeTimeoutFunctions);
    } else {
      fakeTimers.useFakeTimers();
    }
  }

  /** The test runner reads the real functions for its own timeouts, before the `setup` event. */
  function suspendFakeTimers() {
    fakeTimeoutFunctions = { setTimeout: global.setTimeout, clearTimeout: global.clearTimeout };
    Object.assign(global, { setTimeout, clearTimeout });
  }

  return {
    global,
    moduleMocker,
    fakeTimersModern: fakeTimers,
    exportConditions: () => customExportConditions,
    getVmContext: () => global,
    async setup() {},

    handleTestEvent({ name }) {
      if (name === 'setup' && hasPermanentFakeTimers) {
        resumeFakeTimers();
      }
      if (FAILURE_EVENT_NAMES.includes(name)) {
        onFailure();
      }
    },

    async teardown() {
      moduleMocker.clearAllMocks();
      if (hasPermanentFakeTimers) {
        suspendFakeTimers();
      } else {
        fakeTimers.useRealTimers();
      }
    },
  };
}

/**
 * Gives the test files of one project and worker the same environment, in which runtime.js keeps
 * the libraries. A failed test can corrupt their state, so the next file gets a new environment.
 */
module.exports = class SharedEnvironment {
  constructor({ projectConfig }) {
    const key = JSON.stringify([projectConfig.id, projectConfig.testEnvironmentOptions]);
    if (!environmentsByKey.has(key)) {
      const environment = createEnvironment(projectConfig, () => environmentsByKey.delete(key));
      environmentsByKey.set(key, environment);
    }
    return environmentsByKey.get(key);
  }
};
