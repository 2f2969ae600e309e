// First, so that the environment is set before any Firebase package reads it.
import './setUpEnvironment';

import { onCall } from 'firebase-functions/https';

import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies } from '../emulators/devDependencies';
import { defineCallableRouter } from './defineCallableRouter';
import type { DevRequest } from './devActions';
import { recordFirestoreUsage } from './firestoreUsage';
import { runDevAction } from './runDevAction';
import { portOffset } from './setUpEnvironment';

recordFirestoreUsage();

const dependencies = createDevDependencies(portOffset);
const definitions = createFunctions(() => dependencies);

module.exports = {
  ...definitions,
  callables: defineCallableRouter(definitions),
  runDevAction: onCall<DevRequest>(({ data }) =>
    runDevAction({ definitions, dependencies, portOffset }, data),
  ),
};
