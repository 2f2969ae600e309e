import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const REACT_NATIVE_CLI_PATH = path.resolve('node_modules/react-native/cli.js');
