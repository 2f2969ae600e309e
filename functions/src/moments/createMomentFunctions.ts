import { defineCallable } from '../core/defineCallable';
import { defineJob } from '../core/defineJob';
import { defineTrigger } from '../core/defineTrigger';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { sealLateMoment, sealMoments } from './sealMoments';

export function createMomentFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    getServerTime: defineCallable(getDependencies, 'getServerTime', async ({ clock }) => ({
      timeMs: clock.now().getTime(),
    })),
    sealMoments: defineJob(getDependencies, '*/5 * * * *', sealMoments),
    sealLateMoment: defineTrigger(getDependencies, 'moments', sealLateMoment),
  };
}
