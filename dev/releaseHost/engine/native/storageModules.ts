import { resolveInTask, scheduleTask, scheduleUncountedTask, startTimer } from '../eventLoop';
import { parameters } from '../globals';
import { NETWORK_LATENCY_MS } from './coreModules';
import { createModule, exportConstants } from './createStub';

/** Media files have a size but no content. */
const FILE_BYTE_COUNT = 20_000;
const FREE_BYTE_COUNT = 1e10;

type Callback = (...values: unknown[]) => void;

const { storedValues, byteCountsByPath } = parameters.device;

const textsByPath = new Map<string, string>();

export function getFileByteCount(text?: string | null): number {
  return text?.length ?? FILE_BYTE_COUNT;
}

export function createFile(path: string, text?: string | null): string {
  byteCountsByPath[path] = getFileByteCount(text);
  if (text) {
    textsByPath.set(path, text);
  }
  return path;
}

function removeFile(path: string): void {
  delete byteCountsByPath[path];
  textsByPath.delete(path);
}

/** Every directory exists, and only files have an extension. */
function isDirectory(path: string): boolean {
  return !/\.\w+$/.test(path);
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
  exists: (path: string, callback: Callback) =>
    invokeInTask(callback, isDirectory(path) || path in byteCountsByPath, isDirectory(path)),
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
  /** Lists only the temporary directory, in which no picker has left a file. */
  ls: () => resolveInTask([]),
  readFile: (path: string) => resolveInTask(textsByPath.get(path)),
  writeFile: (path: string, encoding: string, data: string) =>
    resolveInTask(createFile(path, encoding === 'utf8' ? data : null)),
  cp: (_sourcePath: string, path: string, callback: Callback) =>
    invokeInTask(callback, null, createFile(path)),
  mv(sourcePath: string, path: string, callback: Callback) {
    invokeInTask(callback, null, createFile(path, textsByPath.get(sourcePath)));
    removeFile(sourcePath);
  },
  unlink(path: string, callback: Callback) {
    removeFile(path);
    if (isDirectory(path)) {
      scheduleUncountedTask(() =>
        listKeySuffixes(byteCountsByPath, `${path}/`).forEach(name =>
          removeFile(`${path}/${name}`),
        ),
      );
    }
    invokeInTask(callback, null);
  },
  /** Uploads, or downloads to `path`. The callback is the last argument. */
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
