import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { DEFAULT_RUNTIME } from './core/runtimeOptions';
import { createFunctions } from './createFunctions';
import type { Dependencies } from './dependencies';
import { parameterSchemas, parseConfig, secretSchemas } from './production/config';
import { createProductionDependencies } from './production/productionDependencies';

// Deployment asks for each declared value and passes it to the functions as an environment variable.
Object.keys(parameterSchemas).forEach(name => defineString(name));
setGlobalOptions({
  ...DEFAULT_RUNTIME,
  secrets: Object.keys(secretSchemas).map(name => defineSecret(name)),
});

let dependencies: Dependencies | undefined;

function getDependencies(): Dependencies {
  dependencies ??= createProductionDependencies(parseConfig(process.env));
  return dependencies;
}

module.exports = createFunctions(getDependencies);
