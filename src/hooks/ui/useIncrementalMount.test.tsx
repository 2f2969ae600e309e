import { renderHook } from '@testing-library/react-native';

import { useIncrementalMount } from './useIncrementalMount';

function renderKeys(initialProps: string[]) {
  const renders: string[] = [];
  const { rerender } = renderHook(
    (keys: string[]) => renders.push([...useIncrementalMount(keys, 2)].join('')),
    { initialProps },
  );
  return { renders, rerender };
}

it('adds one batch in each render', () => {
  const { renders } = renderKeys(['a', 'b', 'c', 'd', 'e']);

  expect(renders).toEqual(['', 'ab', 'abcd', 'abcde']);
});

it('keeps a mounted key while the keys before it are added', () => {
  const { renders, rerender } = renderKeys(['d']);

  rerender(['a', 'b', 'c', 'd']);

  expect(renders.slice(-3)).toEqual(['d', 'dab', 'abdc']);
});
