import { convertToRgba } from './convertToRgba';

it.each([
  ['RGBA', [1, 2, 3, 255, 4, 5, 6, 255]],
  ['BGRA', [3, 2, 1, 255, 6, 5, 4, 255]],
  ['XRGB', [0, 1, 2, 3, 0, 4, 5, 6]],
])('converts %s to opaque RGBA', (pixelFormat, bytes) => {
  const rgba = convertToRgba(Uint8Array.from(bytes), pixelFormat);

  expect([...rgba]).toEqual([1, 2, 3, 255, 4, 5, 6, 255]);
});

it('rejects a format without four channels', () => {
  expect(() => convertToRgba(new Uint8Array(4), 'unknown')).toThrow('received "unknown"');
});
