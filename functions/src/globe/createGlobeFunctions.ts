import { defineCallable } from '../core/defineCallable';
import { defineJob } from '../core/defineJob';
import { defineTrigger } from '../core/defineTrigger';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import { MEDIA_RUNTIME } from '../core/runtimeOptions';
import type { GetDependencies } from '../dependencies';
import { expirePosts } from './expirePosts';
import { findOwnPost } from './findOwnPost';
import { syncGlobePost } from './reconcilePost';
import { reportPost } from './reportPost';

export function createGlobeFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    expireGlobePosts: defineJob(getDependencies, '*/5 * * * *', expirePosts),
    findOwnGlobePost: defineCallable(getDependencies, 'findOwnGlobePost', findOwnPost),
    reportGlobePost: defineCallable(getDependencies, 'reportGlobePost', reportPost),
    syncGlobePost: defineTrigger(getDependencies, 'moments', syncGlobePost, MEDIA_RUNTIME),
  };
}
