import type { HttpsFunction } from 'firebase-functions/https';

import type { CallableDefinition } from './defineCallable';
import type { JobDefinition } from './defineJob';
import type { TriggerDefinition } from './defineTrigger';

type HttpDefinition = HttpsFunction & { kind: 'http' };

/** Cloud Functions by deployed name. */
export type FunctionDefinitions = Record<
  string,
  CallableDefinition | HttpDefinition | JobDefinition | TriggerDefinition
>;
