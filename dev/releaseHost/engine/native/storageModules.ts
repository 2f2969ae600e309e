import { resolveInTask, scheduleTask, startTimer } from '../eventLoop';
import { parameters } from '../globals';
import { NETWORK_LATENCY_MS } from './coreModules';
import { createModule, exportConstants } from './createStub';

/** Files have a size but no content. */
const FILE_BYTE_COUNT = 20_000;
const FREE_BYTE_COUNT = 1e10;

type Callback = (...values: unknown[]) => void;

const { storedValues, byteCountsByPath } = parameters.device;

export function createFile(path: string): string {
  byteCountsByPath[path] = FILE_BYTE_COUNT;
  return path;
}

/** Returns the keys of `record` that start with `prefix`, without it. */
function listKeySuffixes(record: object, prefix: string): string[] {
  return Object.keys(record)
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

function invokeInTask(callback: Callback, ...values: unknown[]): void {
  scheduleTask(() => callback(...values));
}

const asyncStorage = createModule({
  getKeys: (database: string) => resolveInTask(listKeySuffixes(storedValues, `${database}:`)),
  getValues: (database: string, keys: string[]) =>
    resolveInTask(keys.map(key => ({ key, value: storedValues[`${database}:${key}`] ?? null }))),
  setValues(database: string, entries: { key: string; value: string }[]) {
    entries.forEach(({ key, value }) => (storedValues[`${database}:${key}`] = value));
    return resolveInTask(entries);
  },
  removeValues(database: string, keys: string[]) {
    keys.forEach(key => delete storedValues[`${database}:${key}`]);
    return resolveInTask(undefined);
  },
});

interface KeychainOptions {
  service: string;
}

const keychain = createModule({
  getGenericPasswordForOptions({ service }: KeychainOptions) {
    const json = storedValues[`keychain:${service}`];
    return resolveInTask(json !== undefined && JSON.parse(json));
  },
  setGenericPasswordForOptions({ service }: KeychainOptions, username: string, password: string) {
    storedValues[`keychain:${service}`] = JSON.stringify({ service, username, password });
    return resolveInTask({ service });
  },
  resetGenericPasswordForOptions: ({ service }: KeychainOptions) =>
    resolveInTask(delete storedValues[`keychain:${service}`]),
});

const blobUtil = createModule({
  ...exportConstants({ DocumentDir: '/documents', CacheDir: '/cache' }),
  df: (callback: Callback) => invokeInTask(callback, null, { free: FREE_BYTE_COUNT }),
  exists(path: string, callback: Callback) {
    // Every directory exists, and only files have an extension.
    const isDirectory = !/\.\w+$/.test(path);
    invokeInTask(callback, isDirectory || path in byteCountsByPath, isDirectory);
  },
  stat: (path: string, callback: Callback) =>
    invokeInTask(callback, null, { size: byteCountsByPath[path], lastModified: 0 }),
  lstat(directory: string, callback: Callback) {
    const entries = listKeySuffixes(byteCountsByPath, `${directory}/`).map(filename => ({
      filename,
      type: filename.includes('/') ? 'directory' : 'file',
      size: FILE_BYTE_COUNT,
      lastModified: 0,
    }));
    invokeInTask(callback, null, entries);
  },
  writeFile: (path: string) => resolveInTask(createFile(path)),
  cp: (_sourcePath: string, path: string, callback: Callback) =>
    invokeInTask(callback, null, createFile(path)),
  mv(sourcePath: string, path: string, callback: Callback) {
    delete byteCountsByPath[sourcePath];
    invokeInTask(callback, null, createFile(path));
  },
  unlink(path: string, callback: Callback) {
    delete byteCountsByPath[path];
    invokeInTask(callback, null);
  },
  /** Uploads, or downloads to `path`. The callback is the seventh argument. */
  fetchBlob({ path }: { path?: string }, ...values: unknown[]) {
    const callback = values.at(-1) as Callback;
    startTimer(() => {
      if (parameters.isOnline) {
        callback(null, 'path', path && createFile(path), { status: 200, headers: {} });
      } else {
        callback('The device is offline');
      }
    }, NETWORK_LATENCY_MS);
  },
});

export const storageModules = {
  ReactNativeBlobUtil: blobUtil,
  RNAsyncStorage: asyncStorage,
  RNKeychainManager: keychain,
};
