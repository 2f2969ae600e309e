import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const sourcePaths = readdirSync('src', { recursive: true, encoding: 'utf8' }).filter(
  sourcePath => /\.tsx?$/.test(sourcePath) && !/\.test\.|\btesting\//.test(sourcePath),
);

/** Returns the modules of src/ that `sourcePath` imports, including those imported only for types. */
function listImportedPaths(sourcePath: string) {
  const source = readFileSync(`src/${sourcePath}`, 'utf8');
  return (source.match(/(?<=from ')[@.]\/[^']+/g) ?? []).map(specifier =>
    specifier.startsWith('@/') ? specifier.slice(2) : path.join(sourcePath, '..', specifier),
  );
}

/** Shortens both directories to the first segment in which they differ. */
function getDirectoryEdge(sourcePath: string, importedPath: string) {
  const sourceSegments = path.dirname(sourcePath).split('/');
  const importedSegments = path.dirname(importedPath).split('/');
  const depth =
    [...sourceSegments, ''].findIndex((segment, index) => segment !== importedSegments[index]) + 1;
  return {
    source: sourceSegments.slice(0, depth).join('/'),
    target: importedSegments.slice(0, depth).join('/'),
    description: `${sourcePath} imports ${importedPath}`,
  };
}

it('has no two directories in src/ that import each other', () => {
  const edges = sourcePaths
    .flatMap(sourcePath =>
      listImportedPaths(sourcePath).map(importedPath => getDirectoryEdge(sourcePath, importedPath)),
    )
    .filter(({ source, target }) => source !== target);

  const mutualEdges = edges.filter(({ source, target }) =>
    edges.some(edge => edge.source === target && edge.target === source),
  );

  expect(mutualEdges.map(edge => edge.description)).toEqual([]);
});
