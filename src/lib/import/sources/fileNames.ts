/** Returns the last segment of `path`, which can have the backslashes of a Windows archive. */
export function getBaseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

/** Returns the lower-case extension of `path` with its dot, or an empty string. */
export function getExtension(path: string): string {
  return /\.\w+$/.exec(path)?.[0].toLowerCase() ?? '';
}
