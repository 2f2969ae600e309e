import type { CallableDefinition } from './defineCallable';
import type { JobDefinition } from './defineJob';
import type { TriggerDefinition } from './defineTrigger';

/** Cloud Functions by deployed name. */
export type FunctionDefinitions = Record<
  string,
  CallableDefinition | JobDefinition | TriggerDefinition
>;
