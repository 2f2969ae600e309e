import { defineGlobals } from '../globals';
import { createModule, createStub, doNothing } from './createStub';

const createSerializable = (value: unknown): object => ({ value });

/** The JavaScript thread serializes each worklet as on a phone, but no UI thread runs it. */
const workletsProxy = createStub(
  {
    // The frequent methods are listed, so that counts exclude the lookup of the default.
    createSerializableArray: createSerializable,
    createSerializableNumber: createSerializable,
    createSerializableObject: createSerializable,
    createSerializableString: createSerializable,
    createSerializableWorklet: createSerializable,
    createShareable: () => ({}),
    getStaticFeatureFlag: () => false,
    runOnUISync: doNothing,
    synchronizableGetBlocking: () => false,
  },
  createSerializable,
);

function createInstaller(globals: object): object {
  return createModule({
    installTurboModule() {
      defineGlobals(globals);
      return true;
    },
  });
}

export const animationModules = {
  ReanimatedModule: createInstaller({ __reanimatedModuleProxy: createStub({}, doNothing) }),
  WorkletsModule: createInstaller({ __workletsModuleProxy: workletsProxy }),
};
