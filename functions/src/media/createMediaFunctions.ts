import { defineCallable, defineSetupCallable } from '../core/defineCallable';
import { defineJob } from '../core/defineJob';
import type { FunctionDefinitions } from '../core/functionDefinitions';
import type { GetDependencies } from '../dependencies';
import { createUploadUrls } from './createUploadUrls';
import { getMediaUrls } from './getMediaUrls';
import { removeMedia } from './removeMedia';
import { sweepMedia } from './sweepMedia';

export function createMediaFunctions(getDependencies: GetDependencies): FunctionDefinitions {
  return {
    createUploadUrls: defineSetupCallable(getDependencies, 'createUploadUrls', createUploadUrls),
    getMediaUrls: defineCallable(getDependencies, 'getMediaUrls', getMediaUrls),
    removeMedia: defineCallable(getDependencies, 'removeMedia', removeMedia),
    sweepMedia: defineJob(getDependencies, '40 * * * *', sweepMedia),
  };
}
