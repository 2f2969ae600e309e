import { getParentDirectory, toFilePath, toFileUri } from './filePaths';

describe('toFilePath', () => {
  it.each(['/cache/a.jpg', 'file:/cache/a.jpg', 'file:///cache/a.jpg'])(
    'converts %s to a bare path',
    pathOrUri => {
      expect(toFilePath(pathOrUri)).toBe('/cache/a.jpg');
    },
  );

  it('decodes a URI', () => {
    expect(toFilePath('file:///cache/May%202027.png')).toBe('/cache/May 2027.png');
  });

  it('does not decode a bare path', () => {
    expect(toFilePath('/cache/100%.png')).toBe('/cache/100%.png');
  });
});

describe('toFileUri', () => {
  it('encodes characters that would end the path of a URI', () => {
    expect(toFileUri('/cache/May #1?.png')).toBe('file:///cache/May%20%231%3F.png');
  });
});

describe('getParentDirectory', () => {
  it('removes the last path segment', () => {
    expect(getParentDirectory('/documents/outbox/a.jpg')).toBe('/documents/outbox');
  });
});
