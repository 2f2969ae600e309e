import { resolveInTask } from '../eventLoop';

export const doNothing = (): void => {};

/** Returns an asynchronous native method that always has the result `value`. */
export function createAsyncMethod(value?: unknown): () => Promise<unknown> {
  return () => resolveInTask(value);
}

/** Libraries read the constants of a native module in both ways. */
export function exportConstants(constants: object): object {
  return { ...constants, getConstants: () => constants };
}

/** Returns a copy of `members` on which every other method is `defaultMethod`. */
export function createStub(members: object, defaultMethod: unknown): object {
  const prototype = new Proxy(
    {},
    {
      get(target, name) {
        // With a `then` or an `__esModule`, the stub would pass for a promise or an ES module.
        const isMethod = typeof name === 'string' && !/^(then$|__)/.test(name) && !(name in target);
        return isMethod ? defaultMethod : Reflect.get(target, name);
      },
    },
  );
  return Object.setPrototypeOf({ ...members }, prototype);
}

/** Returns a native module whose unlisted methods resolve with undefined. */
export function createModule(members: object = {}): object {
  return createStub({ getConstants: () => ({}), ...members }, createAsyncMethod());
}
