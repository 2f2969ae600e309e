import { momentSchema } from '@fernday/domain';

import { storedMomentSchema } from './storedMoment';

it('stores every field of a moment, the optional ones too', () => {
  expect(Object.keys(storedMomentSchema.shape).sort()).toEqual(
    Object.keys(momentSchema.shape).sort(),
  );
});
