import { getTilePath, listVisibleTiles } from './tiles';

const SIZE = { width: 390, height: 844 };

it('lists coarse levels first and stops at the last bundled level', () => {
  const tiles = listVisibleTiles({ x: 0.5, y: 0.5, zoom: 6 }, SIZE);

  expect([...new Set(tiles.map(tile => tile.zoom))]).toEqual([1, 2, 3, 4, 5]);
});

it('lists no row beyond the poles', () => {
  const tiles = listVisibleTiles({ x: 0.5, y: 0.5, zoom: 2 }, SIZE);

  expect([...new Set(tiles.map(tile => tile.row))]).toEqual([0, 1, 2, 3]);
});

it('uses the files of both ends of the world at the antimeridian', () => {
  const paths = listVisibleTiles({ x: 0, y: 0.5, zoom: 3 }, SIZE).map(getTilePath);

  expect(paths).toEqual(expect.arrayContaining(['3/7/4.png', '3/0/4.png']));
});
