import { defineCallable, defineSetupCallable } from '../core/defineCallable';
import { defineJob } from '../core/defineJob';
import { defineTrigger } from '../core/defineTrigger';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import { MEDIA_RUNTIME } from '../core/runtimeOptions';
import type { GetDependencies } from '../dependencies';
import { checkSharedMedia } from './checkSharedMedia';
import { createUploadUrls } from './createUploadUrls';
import { getMediaUrls } from './getMediaUrls';
import { removeMedia } from './removeMedia';
import { sweepMedia } from './sweepMedia';

export function createMediaFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    checkAvatar: defineTrigger(getDependencies, 'users', checkSharedMedia, MEDIA_RUNTIME),
    checkMomentMedia: defineTrigger(getDependencies, 'moments', checkSharedMedia, MEDIA_RUNTIME),
    createUploadUrls: defineSetupCallable(getDependencies, 'createUploadUrls', createUploadUrls),
    getMediaUrls: defineCallable(getDependencies, 'getMediaUrls', getMediaUrls),
    removeMedia: defineCallable(getDependencies, 'removeMedia', removeMedia),
    sweepMedia: defineJob(getDependencies, '40 * * * *', sweepMedia),
  };
}
