import { FRIENDS_LINK, TODAY_LINK } from '@fernday/domain';

import { createUrlEmitter } from './urlEmitter';

it('reports a URL to every handler', () => {
  const emitter = createUrlEmitter();
  const handlers = [jest.fn(), jest.fn()];
  handlers.forEach(emitter.subscribe);

  emitter.emitUrl(TODAY_LINK);

  expect(handlers.map(handler => handler.mock.calls)).toEqual([[[TODAY_LINK]], [[TODAY_LINK]]]);
});

it('reports the latest URL that arrived before the first handler', () => {
  const emitter = createUrlEmitter();
  const handler = jest.fn();
  emitter.emitUrl(TODAY_LINK);
  emitter.emitUrl(FRIENDS_LINK);

  emitter.subscribe(handler);

  expect(handler.mock.calls).toEqual([[FRIENDS_LINK]]);
});

it('does not repeat a reported URL for a later handler', () => {
  const emitter = createUrlEmitter();
  const laterHandler = jest.fn();
  emitter.emitUrl(TODAY_LINK);
  const unsubscribe = emitter.subscribe(jest.fn());
  unsubscribe();

  emitter.subscribe(laterHandler);

  expect(laterHandler).not.toHaveBeenCalled();
});
