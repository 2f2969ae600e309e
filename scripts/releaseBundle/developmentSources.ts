import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(benchmarks|dev|e2e|functions|scripts)\//,
  /^(src|packages)\/(.+\/)?testing\//,
  /node_modules\/(react-dom|react-native-web)\//,
];

/** Returns the `sourcePaths` that must not ship, relative to `projectRoot`. */
export function findDevelopmentSources(sourcePaths: string[], projectRoot: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectRoot, sourcePath).replaceAll(path.sep, '/'))
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(sourcePath)));
}
