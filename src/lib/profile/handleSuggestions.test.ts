import { listHandleSuggestions } from './handleSuggestions';

it.each([
  [' Mina  Park ', 'minapark'],
  ['Zoë O’Brien', 'zoeobrien'],
  ['Nguyễn Thị', 'nguyenthi'],
  ['Søren Weiß', 'sorenweiss'],
  ['Łukasz Đặng', 'lukaszdang'],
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

it.each(['Мария', '李明', 'محمد', '🌸', '민아 7'])('uses a neutral prefix for %p', displayName => {
  expect(listHandleSuggestions(displayName, [42, 731])).toEqual(['friend42', 'friend731']);
});

it.each(['', '  '])('suggests nothing for %p', displayName => {
  expect(listHandleSuggestions(displayName, [42])).toEqual([]);
});
