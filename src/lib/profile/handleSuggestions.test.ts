import { listHandleSuggestions } from './handleSuggestions';

it.each([
  [' Mina  Park ', 'minapark'],
  ['Zoë O’Brien', 'zoeobrien'],
  ['Nguyễn Thị', 'nguyenthi'],
  ['Мария', 'mariya'],
  ['Νίκος', 'nikos'],
  ['李明', 'liming'],
  ['さくら', 'sakura'],
  ['민아', 'mina'],
  ['محمد', 'mhmd'],
  ['🌸 𝓜ina', 'mina'],
])('suggests for %p the handle %p first', (displayName, expectedHandle) => {
  expect(listHandleSuggestions(displayName, [42])[0]).toBe(expectedHandle);
});

it('appends each suffix in order', () => {
  expect(listHandleSuggestions('Mina', [42, 731])).toEqual(['mina', 'mina42', 'mina731']);
});

it('omits a handle below the minimum length', () => {
  expect(listHandleSuggestions('Li', [42])).toEqual(['li42']);
});

it('truncates a long name and keeps the suffix', () => {
  expect(listHandleSuggestions('Wilhelmina Featherstonehaugh', [42])).toEqual([
    'wilhelminafeathersto',
    'wilhelminafeathers42',
  ]);
});

it.each(['', '🌸'])('suggests nothing for %p', displayName => {
  expect(listHandleSuggestions(displayName, [42])).toEqual([]);
});
