// Evaluates the scripts on standard input in a context that has only the built-ins of Hermes.
// The context has no `require`, `fetch` or other way to reach the network or the disk.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { type Context, createContext, runInContext } from 'node:vm';

import hermesBuiltIns from './hermesBuiltIns.json';

/** Space-separated property names, keyed by the expression for their object. */
type BuiltIns = Record<string, string>;

function removeOtherBuiltIns(context: Context, allowedBuiltIns: BuiltIns): void {
  const listScript = readFileSync(path.join(__dirname, 'listBuiltIns.js'), 'utf8');
  // Every object is looked up before the first deletion, which could remove the path to another.
  const builtIns = Object.keys(runInContext(listScript, context)).map(expression => ({
    owner: runInContext(expression, context),
    allowedNames: allowedBuiltIns[expression]?.split(' '),
  }));
  for (const { owner, allowedNames } of builtIns) {
    Object.getOwnPropertyNames(owner)
      .filter(name => allowedNames?.includes(name) === false)
      .forEach(name => Reflect.deleteProperty(owner, name));
  }
}

function createHermesContext(): Context {
  const context = createContext();
  removeOtherBuiltIns(context, hermesBuiltIns);
  // Without this property, which Hermes does not need, V8 gives errors no stack.
  runInContext('Error.stackTraceLimit = 10', context);
  return Object.assign(context, {
    atob,
    btoa,
    TextEncoder,
    print: console.log,
    setTimeout: (callback: () => void) => void setImmediate(callback),
    markTaskBoundary: () => {},
    HermesInternal: {
      hasPromise: () => true,
      enqueueJob: queueMicrotask,
      enablePromiseRejectionTracker(options: { onUnhandled(id: number, error: unknown): void }) {
        process.on('unhandledRejection', error => options.onUnhandled(0, error));
      },
    },
  });
}

async function runScripts(): Promise<void> {
  const sourcesByName = (await json(process.stdin)) as Record<string, string>;
  const context = createHermesContext();
  for (const [filename, source] of Object.entries(sourcesByName)) {
    runInContext(source, context, { filename });
  }
}

void runScripts();
