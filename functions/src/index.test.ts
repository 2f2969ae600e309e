import type { FunctionDefinitions } from './core/functionDefinitions';

it('limits the instances of every deployed function', () => {
  const definitions = jest.requireActual<FunctionDefinitions>('./index');

  const unboundedNames = Object.entries(definitions)
    .filter(([, definition]) => typeof definition.__endpoint.maxInstances !== 'number')
    .map(([name]) => name);

  expect(unboundedNames).toEqual([]);
});
