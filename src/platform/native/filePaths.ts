/** Device libraries return bare paths, `file:/path` and `file:///path`. */
export function toFilePath(pathOrUri: string): string {
  return pathOrUri.startsWith('file:')
    ? decodeURIComponent(pathOrUri.replace(/^file:\/+/, '/'))
    : pathOrUri;
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
